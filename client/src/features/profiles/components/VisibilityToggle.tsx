import { visibilitySchema, type Visibility } from "@kickwatt/core/schemas/profile";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Globe from "lucide-react-native/icons/globe";
import Info from "lucide-react-native/icons/info";
import Lock from "lucide-react-native/icons/lock";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Notice } from "../../../components/Notice";
import { RadioRow } from "../../../components/RadioRow";
import { Sheet } from "../../../components/Sheet";
import { TouchTarget } from "../../../components/TouchTarget";
import { useProfile } from "../../../services/useRider";
import { useTheme } from "../../../theme/useTheme";
import { useUpdateProfile } from "../api/ownProfile";

const VISIBILITY_ICONS = { private: Lock, followers: Users, public: Globe };

function VisibilitySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(["profiles", "common"]);
  const profile = useProfile();
  const update = useUpdateProfile();
  const [isConfirmingPublic, setIsConfirmingPublic] = useState(false);
  const selectedVisibility = update.isPending ? update.variables.visibility : profile.visibility;

  function selectVisibility(visibility: Visibility) {
    if (update.isPending || visibility === profile.visibility) return;
    // Going public accepts all pending requests.
    if (visibility === "public") setIsConfirmingPublic(true);
    else update.mutate({ visibility });
  }

  function confirmPublic() {
    setIsConfirmingPublic(false);
    update.mutate({ visibility: "public" });
  }

  /** The sheet stays open while it saves, so that a failure is seen. */
  function requestClose() {
    if (!update.isPending) onClose();
  }

  return isConfirmingPublic ? (
    <Sheet title={t("visibility.confirmPublic.title")} onClose={onClose}>
      <AppText color="onSurfaceVariant">{t("visibility.confirmPublic.message")}</AppText>
      <Button icon={Globe} label={t("visibility.confirmPublic.action")} onPress={confirmPublic} />
      <Button variant="secondary" label={t("common:cancel")} onPress={() => setIsConfirmingPublic(false)} />
    </Sheet>
  ) : (
    <Sheet title={t("visibility.title")} onClose={requestClose}>
      <ErrorNotice error={update.error} />
      <View
        role="radiogroup"
        aria-label={t("visibility.title")}
        aria-busy={update.isPending}
        className="gap-1"
      >
        {visibilitySchema.options.map((visibility) => (
          <RadioRow
            key={visibility}
            icon={VISIBILITY_ICONS[visibility]}
            title={t(`visibility.${visibility}.title`)}
            subtitle={t(`visibility.${visibility}.message`)}
            isSelected={visibility === selectedVisibility}
            onPress={() => selectVisibility(visibility)}
          />
        ))}
      </View>
      {profile.visibility === "public" && (
        <Notice icon={Info} tone="onSurfaceVariant" message={t("visibility.leavingPublic")} />
      )}
      <Button label={t("common:done")} isLoading={update.isPending} onPress={requestClose} />
    </Sheet>
  );
}

/** A chip that shows the own profile's visibility, and opens the choice. */
export function VisibilityToggle() {
  const { t } = useTranslation("profiles");
  const { colors } = useTheme();
  const { visibility } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const Icon = VISIBILITY_ICONS[visibility];
  const status = t(`visibility.${visibility}.status`);

  return (
    <View className="-my-2.5 self-center">
      <TouchTarget
        accessibilityLabel={`${t("visibility.title")}: ${status}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <View className="flex-row items-center gap-1.5 rounded-full border border-outline py-1 pl-3 pr-2">
          <Icon size={14} color={colors.onSurface} strokeWidth={2.4} />
          <AppText variant="label">{status}</AppText>
          <ChevronDown size={16} color={colors.onSurfaceVariant} />
        </View>
      </TouchTarget>
      {isSheetOpen && <VisibilitySheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
