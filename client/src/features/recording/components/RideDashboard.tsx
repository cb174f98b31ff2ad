import { useKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaView, useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayoutSize } from "../../../components/useLayoutSize";
import { useSetting } from "../../../services/settings/useSetting";
import { isLocationFault } from "../core/recorderState";
import type { EndRideActions } from "../hooks/useEndRide";
import { useRecordingFault } from "../hooks/useLiveRide";
import { useTouchLock } from "../hooks/useTouchLock";
import { FinishSheet } from "./FinishSheet";
import { InstrumentPanel } from "./InstrumentPanel";
import { LiveMap } from "./LiveMap";
import { MetricsPanel } from "./MetricsPanel";
import { RideControls } from "./RideControls";
import { RideHeader } from "./RideHeader";
import { RideOptionsSheet } from "./RideOptionsSheet";
import { StateFrame } from "./StateFrame";
import { UnlockButton } from "./UnlockButton";

/** In a lower safe area, the tiles and gaps shrink to leave room for the gauge. */
const MIN_REGULAR_HEIGHTS = { portrait: 700, landscape: 365 };
const LANDSCAPE_COLUMN_STYLE = { width: "44%", minWidth: 328 } as const;
/** The height of the map's summary and the controls, with their margins. */
const MAP_OVERLAY_HEIGHT = 200;

/** The hook holds the wake lock until it unmounts, and a screen stays mounted under the next one. */
function WakeLock() {
  useKeepAwake("ride", { suppressDeactivateWarnings: true });
  return null;
}

/** The running ride: the selected view above the metrics, or beside them in landscape. */
export function RideDashboard({ save, discard }: EndRideActions) {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { size, onLayout } = useLayoutSize();
  const { isLocked, toggleLock } = useTouchLock();
  const [view] = useSetting("rideView");
  const fault = useRecordingFault();
  const [openSheet, setOpenSheet] = useState<"finish" | "options" | null>(null);
  const isLandscape = size !== null && size.width > size.height;
  const isCompact =
    size !== null && size.height < MIN_REGULAR_HEIGHTS[isLandscape ? "landscape" : "portrait"];
  const hasFullScreenMap = view === "map" && !isLandscape && !isLocationFault(fault);
  const header = <RideHeader onOpenOptions={() => setOpenSheet("options")} />;

  function closeSheet() {
    if (save.isError) save.reset();
    if (discard.isError) discard.reset();
    setOpenSheet(null);
  }

  return (
    <View className="flex-1 overflow-hidden">
      {hasFullScreenMap && (
        <View className="absolute inset-0">
          <LiveMap bottomInset={insets.bottom + MAP_OVERLAY_HEIGHT} />
        </View>
      )}
      <SafeAreaView style={{ flex: 1 }}>
        <View
          onLayout={onLayout}
          className={`flex-1 px-4 ${isCompact ? "pb-3 pt-2" : "pb-4 pt-3"} ${isLandscape ? "flex-row gap-4" : "gap-2"}`}
        >
          {!isLandscape && header}
          <InstrumentPanel view={view} isLandscape={isLandscape} />
          <View
            className={`justify-between ${isCompact ? "gap-2" : "gap-3"}`}
            style={isLandscape && LANDSCAPE_COLUMN_STYLE}
          >
            {isLandscape && header}
            {/* With large text in landscape, the metrics scroll and the controls stay in reach. */}
            <ScrollView bounces={false} style={{ flexGrow: 0 }}>
              <MetricsPanel view={view} isLandscape={isLandscape} isCompact={isCompact} />
            </ScrollView>
            {isLocked ? (
              <UnlockButton onUnlock={toggleLock} />
            ) : (
              <RideControls
                isCompact={isCompact}
                onLock={toggleLock}
                onFinish={() => setOpenSheet("finish")}
              />
            )}
          </View>
        </View>
      </SafeAreaView>
      <StateFrame />
      {openSheet === "finish" && <FinishSheet save={save} discard={discard} onClose={closeSheet} />}
      {openSheet === "options" && <RideOptionsSheet onClose={closeSheet} />}
      {isFocused && <WakeLock />}
    </View>
  );
}
