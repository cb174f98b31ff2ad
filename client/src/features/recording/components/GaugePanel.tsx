import HardDrive from "lucide-react-native/icons/hard-drive";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { Notice } from "../../../components/Notice";
import { showErrorToast } from "../../../components/showToast";
import { useServices } from "../../../services/useServices";
import type { RecordingFault } from "../core/recorderState";
import { useRecordingFault } from "../hooks/useLiveRide";
import { RideIconButton } from "./RideIconButton";
import { RideStateChip } from "./RideStateChip";
import { RideStatusLine } from "./RideStatusLine";
import { SpeedGauge } from "./SpeedGauge";

interface LocationFaultPanelProps {
  fault: Exclude<RecordingFault, "storage">;
  isLocked: boolean;
}

/** Without location there is no speed to show, so the explanation takes the gauge's place. */
function LocationFaultPanel({ fault, isLocked }: LocationFaultPanelProps) {
  const { t } = useTranslation("recording", { keyPrefix: "fault" });
  const { location } = useServices();
  return (
    <ScrollView
      className="flex-1"
      contentContainerStyle={{ flexGrow: 1, justifyContent: "center", alignItems: "center", gap: 8 }}
    >
      <HexagonIcon icon={MapPinOff} tone="error" size={80} />
      <AppText role="heading" variant="heading" className="text-center">
        {t(`${fault}.title`)}
      </AppText>
      <AppText color="onSurfaceVariant" className="max-w-80 text-center">
        {t(`${fault}.message`)}
      </AppText>
      <Button
        variant="secondary"
        size="large"
        label={t("openSettings")}
        onPress={() => location.openSettings(fault).catch(showErrorToast)}
        isDisabled={isLocked}
        className="mt-2 min-w-56"
      />
    </ScrollView>
  );
}

interface GaugePanelProps {
  isLocked: boolean;
  isLandscape: boolean;
  onOpenOptions: () => void;
}

/** The state chip, the gauge and the status line. */
export function GaugePanel({ isLocked, isLandscape, onOpenOptions }: GaugePanelProps) {
  const { t } = useTranslation("recording");
  const fault = useRecordingFault();
  if (fault && fault !== "storage") return <LocationFaultPanel fault={fault} isLocked={isLocked} />;

  return (
    <View className="flex-1 justify-center">
      <View className={`-mx-4 -mt-2 items-center ${isLandscape ? "flex-row-reverse" : "flex-row"}`}>
        {/* Balances the button, and gives way when the chip needs the space. */}
        <View className="w-16 shrink" />
        <View className="grow flex-row justify-center">
          <RideStateChip size="large" />
        </View>
        <RideIconButton
          icon={SlidersHorizontal}
          accessibilityLabel={t("options")}
          onPress={onOpenOptions}
          isDisabled={isLocked}
        />
      </View>
      <SpeedGauge />
      {fault ? (
        <Notice
          icon={HardDrive}
          tone="error"
          title={t("fault.storage.title")}
          message={t("fault.storage.message")}
          className="mt-2"
        />
      ) : (
        <View className="max-h-20 min-h-11 grow items-center justify-center">
          <RideStatusLine />
        </View>
      )}
    </View>
  );
}
