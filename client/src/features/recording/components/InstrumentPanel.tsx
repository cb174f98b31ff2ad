import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { showErrorToast } from "../../../components/showToast";
import type { RideView } from "../../../services/settings/settings";
import { useServices } from "../../../services/useServices";
import { isLocationFault, type LocationFault } from "../core/recorderState";
import { useHasRideNotice, useRecordingFault } from "../hooks/useLiveRide";
import { useTouchLock } from "../hooks/useTouchLock";
import { LiveMap } from "./LiveMap";
import { RideStateChip } from "./RideStateChip";
import { RideStatusLine } from "./RideStatusLine";
import { SpeedDigits } from "./SpeedDigits";
import { SpeedGauge } from "./SpeedGauge";

/** Without location there is no speed to show, so the explanation takes the view's place. */
function LocationFaultPanel({ fault }: { fault: LocationFault }) {
  const { t } = useTranslation("recording", { keyPrefix: "fault" });
  const { location } = useServices();
  const { isLocked } = useTouchLock();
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

/** In portrait the map lies behind the whole screen, and this only keeps its space free. */
function MapPanel({ isLandscape }: { isLandscape: boolean }) {
  return (
    <View className="flex-1 items-center justify-end pb-2">
      {isLandscape && (
        <View className="absolute inset-0 overflow-hidden rounded-card border border-outline">
          <LiveMap />
        </View>
      )}
      <RideStatusLine hasChipsOnly />
    </View>
  );
}

/** The selected view, in all the space that the header, the metrics and the controls leave. */
export function InstrumentPanel({ view, isLandscape }: { view: RideView; isLandscape: boolean }) {
  const fault = useRecordingFault();
  const hasNotice = useHasRideNotice();
  if (isLocationFault(fault)) return <LocationFaultPanel fault={fault} />;
  if (view === "map") return <MapPanel isLandscape={isLandscape} />;

  return (
    <View className="flex-1 justify-center">
      <View className="max-h-24 grow items-center justify-center py-2">
        <RideStateChip size="large" />
      </View>
      {view === "gauge" ? <SpeedGauge /> : <SpeedDigits />}
      <View className={`max-h-20 grow items-center justify-center ${hasNotice ? "min-h-0" : "min-h-11"}`}>
        {!hasNotice && <RideStatusLine />}
      </View>
    </View>
  );
}
