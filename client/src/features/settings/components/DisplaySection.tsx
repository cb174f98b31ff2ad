import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { useProfile } from "../../../services/useRider";
import { useUpdateProfile } from "../../profiles/api/ownProfile";
import { UnitsField } from "../../profiles/components/UnitsField";
import { useSetting } from "../../../services/settings/useSetting";
import { SettingsSection } from "./SettingsSection";
import { ThemePicker } from "./ThemePicker";

/** Each language is listed under its own name, so that a rider can find it from any other. */
const LANGUAGE_OPTIONS = [
  { value: "en", label: "English" },
  { value: "de", label: "Deutsch" },
] as const;

function LabelledControl({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="gap-1.5">
      <AppText variant="label" className="px-1">
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function DisplaySection() {
  const { t } = useTranslation("settings");
  const [language, setLanguage] = useSetting("language");
  const { units } = useProfile();
  const updateProfile = useUpdateProfile();
  const pendingUnits = updateProfile.isPending ? updateProfile.variables.units : undefined;

  return (
    <SettingsSection title={t("sections.display")}>
      <View className="gap-4 py-2">
        <LabelledControl label={t("theme.label")}>
          <ThemePicker />
        </LabelledControl>
        <UnitsField
          value={pendingUnits ?? units}
          onChange={(value) => updateProfile.mutate({ units: value })}
        />
        <ErrorNotice error={updateProfile.error} />
        <LabelledControl label={t("language.label")}>
          <SegmentedControl
            accessibilityLabel={t("language.label")}
            options={[{ value: "system", label: t("language.system") }, ...LANGUAGE_OPTIONS]}
            value={language}
            onChange={setLanguage}
          />
        </LabelledControl>
      </View>
    </SettingsSection>
  );
}
