import { useKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { useLayoutSize } from "../../../components/useLayoutSize";
import { useHaptics } from "../../../services/useHaptics";
import type { EndRideActions } from "../hooks/useEndRide";
import { FinishSheet } from "./FinishSheet";
import { GaugePanel } from "./GaugePanel";
import { ResumePrompt } from "./ResumePrompt";
import { RideControls } from "./RideControls";
import { RideHeader } from "./RideHeader";
import { RideOptionsSheet } from "./RideOptionsSheet";
import { RideTiles } from "./RideTiles";
import { UnlockButton } from "./UnlockButton";

/** In a lower safe area, the tiles and gaps shrink to leave room for the gauge. */
const MIN_REGULAR_HEIGHTS = { portrait: 700, landscape: 365 };

/** The hook holds the wake lock until it unmounts, and a screen stays mounted under the next one. */
function WakeLock() {
  useKeepAwake("ride", { suppressDeactivateWarnings: true });
  return null;
}

/** The running ride: the gauge above the metrics, or beside them in landscape. */
export function RideDashboard({ save, discard }: Pick<EndRideActions, "save" | "discard">) {
  const isFocused = useIsFocused();
  const playEffect = useHaptics();
  const { size, onLayout } = useLayoutSize();
  const [isLocked, setIsLocked] = useState(false);
  const [openSheet, setOpenSheet] = useState<"finish" | "options" | null>(null);
  const isLandscape = size !== null && size.width > size.height;
  const isCompact =
    size !== null && size.height < MIN_REGULAR_HEIGHTS[isLandscape ? "landscape" : "portrait"];

  function toggleLock() {
    playEffect("selection");
    setIsLocked(!isLocked);
  }

  function closeSheet() {
    if (save.isError) save.reset();
    setOpenSheet(null);
  }

  return (
    <View
      onLayout={onLayout}
      className={`flex-1 px-4 ${isCompact ? "py-2" : "py-4"} ${isLandscape ? "flex-row gap-6" : "gap-2"}`}
    >
      {!isLandscape && <RideHeader isLocked={isLocked} />}
      <GaugePanel
        isLocked={isLocked}
        isLandscape={isLandscape}
        onOpenOptions={() => setOpenSheet("options")}
      />
      <View className={`justify-center ${isCompact ? "gap-2" : "gap-3"} ${isLandscape ? "w-[54%]" : ""}`}>
        {isLandscape && <RideHeader isLocked={isLocked} />}
        <View>
          <RideTiles isCompact={isCompact} />
          <ResumePrompt isLocked={isLocked} />
        </View>
        {isLocked ? (
          <UnlockButton onUnlock={toggleLock} />
        ) : (
          <RideControls isCompact={isCompact} onLock={toggleLock} onFinish={() => setOpenSheet("finish")} />
        )}
      </View>
      {openSheet === "finish" && <FinishSheet save={save} discard={discard} onClose={closeSheet} />}
      {openSheet === "options" && <RideOptionsSheet onClose={closeSheet} />}
      {isFocused && <WakeLock />}
    </View>
  );
}
