import { router } from "expo-router";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/ListRow";
import { useLegalTexts } from "../../legal/useLegalTexts";
import { SettingsSection } from "./SettingsSection";

export function AboutSection() {
  const { t } = useTranslation(["settings", "legal"]);
  const { privacy, terms } = useLegalTexts();
  return (
    <SettingsSection title={t("sections.about")}>
      <ListRow icon={ShieldCheck} title={privacy.title} onPress={() => router.push("/privacy")} />
      <ListRow icon={Scale} title={terms.title} onPress={() => router.push("/terms")} />
      <ListRow
        icon={HeartHandshake}
        title={t("legal:credits.title")}
        onPress={() => router.push("/credits")}
      />
    </SettingsSection>
  );
}
