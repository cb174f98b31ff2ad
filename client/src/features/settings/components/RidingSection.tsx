import { router } from "expo-router";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Vibrate from "lucide-react-native/icons/vibrate";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/ListRow";
import { SwitchRow } from "../../../components/SwitchRow";
import { ProChip } from "../../../services/pro/ProChip";
import { useIsPro } from "../../../services/pro/useIsPro";
import { openPaywall } from "../../../services/pro/openPaywall";
import { SpeedAlertControl } from "../../recording/components/SpeedAlertControl";
import { TonesSwitch } from "../../recording/components/TonesSwitch";
import { useSetting } from "../../../services/settings/useSetting";
import { SettingsSection } from "./SettingsSection";

export function RidingSection() {
  const { t } = useTranslation("settings");
  const [isHapticsEnabled, setIsHapticsEnabled] = useSetting("isHapticsEnabled");
  const isPro = useIsPro();
  return (
    <SettingsSection title={t("sections.riding")}>
      <SpeedAlertControl />
      <SwitchRow
        icon={Vibrate}
        title={t("haptics.title")}
        subtitle={t("haptics.subtitle")}
        value={isHapticsEnabled}
        onChange={setIsHapticsEnabled}
      />
      <TonesSwitch />
      <ListRow
        icon={LayoutGrid}
        title={t("rideLayout.title")}
        subtitle={t("rideLayout.subtitle")}
        accessory={isPro ? undefined : <ProChip />}
        onPress={() => (isPro ? router.push("/ride-layout") : openPaywall("customRideScreen"))}
      />
    </SettingsSection>
  );
}
