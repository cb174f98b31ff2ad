import { router } from "expo-router";
import BellOff from "lucide-react-native/icons/bell-off";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Sun from "lucide-react-native/icons/sun";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/Sheet";
import { SwitchRow } from "../../../components/SwitchRow";
import { ProChip } from "../../../services/pro/ProChip";
import { useIsPro } from "../../../services/pro/useIsPro";
import { useSetting } from "../../../services/settings/useSetting";
import { useNotificationPermission } from "../../../services/useNotificationPermission";
import { RideScooterChoice } from "./RideScooterChoice";
import { SpeedAlertControl } from "./SpeedAlertControl";
import { TonesSwitch } from "./TonesSwitch";

export function RideOptionsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("recording");
  const isPro = useIsPro();
  const { permission } = useNotificationPermission();
  const [isLight, setIsLight] = useSetting("isRideScreenLight");

  function openLayoutEditor() {
    onClose();
    router.push("/ride-layout");
  }

  return (
    <Sheet title={t("options")} onClose={onClose}>
      {permission && permission !== "granted" && (
        <Notice icon={BellOff} tone="warning" message={t("notificationsOff")} />
      )}
      <RideScooterChoice />
      <View className="gap-1 border-t border-outline pt-2">
        <SwitchRow
          icon={Sun}
          title={t("sunlight.title")}
          subtitle={t("sunlight.subtitle")}
          value={isLight}
          onChange={setIsLight}
        />
        <TonesSwitch />
        <SpeedAlertControl />
        <ListRow
          icon={LayoutGrid}
          title={t("layout.open")}
          subtitle={t("layout.summary")}
          accessory={isPro ? undefined : <ProChip />}
          onPress={openLayoutEditor}
        />
      </View>
      <Button variant="secondary" size="large" label={t("done", { ns: "common" })} onPress={onClose} />
    </Sheet>
  );
}
