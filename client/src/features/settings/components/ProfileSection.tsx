import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../../components/Avatar";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { ListRow } from "../../../components/ListRow";
import { useProfile } from "../../../services/useRider";
import { useIsPro } from "../../../services/pro/useIsPro";
import { SettingsSection } from "./SettingsSection";

const LEADING_SIZE = 46;

export function ProfileSection() {
  const { t } = useTranslation(["settings", "billing"]);
  const { handle, city } = useProfile();
  const isPro = useIsPro();
  return (
    <SettingsSection>
      <ListRow
        leading={<Avatar handle={handle} size={LEADING_SIZE} />}
        title={t("profile.title")}
        subtitle={`${handle} · ${city}`}
        onPress={() => router.push("/edit-profile")}
      />
      <ListRow
        leading={<HexagonIcon tone="volt" size={LEADING_SIZE} />}
        title={t("billing:productName")}
        subtitle={t(isPro ? "manageSubscription" : "discoverPro")}
        onPress={() => router.push("/settings/subscription")}
      />
    </SettingsSection>
  );
}
