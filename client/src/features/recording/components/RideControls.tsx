import Flag from "lucide-react-native/icons/flag";
import Lock from "lucide-react-native/icons/lock";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Button } from "../../../components/Button";
import { showErrorToast } from "../../../components/showToast";
import { useLayoutSize } from "../../../components/useLayoutSize";
import { useDoubleTapGuard } from "../hooks/useDoubleTapGuard";
import { useLiveRide } from "../hooks/useLiveRide";
import { useRecorder } from "../hooks/useRecorder";
import { RideIconButton } from "./RideIconButton";

/** In a narrower row, at a font scale of 1, the labels need the icons' space. */
const MIN_WIDTH_WITH_ICONS = 325;

interface RideControlsProps {
  isCompact: boolean;
  onLock: () => void;
  onFinish: () => void;
}

export function RideControls({ isCompact, onLock, onFinish }: RideControlsProps) {
  const { t } = useTranslation("recording");
  const recorder = useRecorder();
  const { fontScale } = useWindowDimensions();
  const { size, onLayout } = useLayoutSize();
  const { areTapsBlocked, blockTaps } = useDoubleTapGuard();
  const isPaused = useLiveRide((ride) => ride.state === "manualPause");
  const hasIcons = !size || size.width >= MIN_WIDTH_WITH_ICONS * fontScale;
  const gapClass = isCompact ? "gap-2" : "gap-3";
  const pauseIcon = isPaused ? Play : Pause;

  function togglePause() {
    blockTaps();
    recorder.setManuallyPaused(!isPaused).catch(showErrorToast);
  }

  return (
    <View onLayout={onLayout} className={`flex-row ${gapClass}`}>
      <RideIconButton isOutlined icon={Lock} accessibilityLabel={t("lock")} onPress={onLock} />
      <View className={`flex-1 flex-row ${gapClass}`}>
        <View pointerEvents={areTapsBlocked ? "none" : "auto"} className="min-w-[42%] grow">
          <Button
            size="large"
            icon={hasIcons ? pauseIcon : undefined}
            label={t(isPaused ? "resume" : "pause")}
            onPress={togglePause}
          />
        </View>
        <Button
          variant="secondary"
          size="large"
          icon={hasIcons ? Flag : undefined}
          label={t("finish")}
          onPress={onFinish}
          className="min-w-[42%] grow"
        />
      </View>
    </View>
  );
}
