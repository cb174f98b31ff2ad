import type { RecordingAnalysis, TimeRange } from "@kickwatt/core/ride/types";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { AppText } from "../../../../components/AppText";
import { Card } from "../../../../components/Card";
import { useLayoutSize } from "../../../../components/useLayoutSize";
import { useFormatters } from "../../../../services/useFormatters";
import { useTheme } from "../../../../theme/useTheme";
import { listCountedRanges, type RideSelection } from "../core/rideSelection";
import { CropHandle } from "./CropHandle";
import { TimelineBars } from "./TimelineBars";

const HEIGHT = 76;
/** The handles stay this many points apart. */
const MIN_CROP_WIDTH = 4;

interface CropTimelineProps {
  analysis: RecordingAnalysis;
  selection: RideSelection;
  /** The crop without the drag in progress. */
  settledCrop: TimeRange;
  /** What selection counts. A screen reader announces it with each handle's time. */
  distanceM: number;
  onCropChange: (crop: TimeRange, isFinal: boolean) => void;
}

function CropFrame({
  selection: { bounds, crop },
  settledCrop,
  distanceM,
  onCropChange,
  width,
}: CropTimelineProps & { width: number }) {
  const { t } = useTranslation("rides");
  const { colors } = useTheme();
  const { formatTime, formatDistanceLabel } = useFormatters();
  const durationMs = bounds.endedAtMs - bounds.startedAtMs;
  const settledStart = (settledCrop.startedAtMs - bounds.startedAtMs) / durationMs;
  const settledEnd = (settledCrop.endedAtMs - bounds.startedAtMs) / durationMs;
  const start = useSharedValue(settledStart);
  const end = useSharedValue(settledEnd);

  useEffect(() => start.set(settledStart), [start, settledStart]);
  useEffect(() => end.set(settledEnd), [end, settledEnd]);
  const frameStyle = useAnimatedStyle(() => ({
    left: start.get() * width - 1,
    right: (1 - end.get()) * width - 1,
  }));

  const getHandleProps = (edge: keyof TimeRange) => ({
    timelineWidth: width,
    accessibilityLabel: t(`edit.timeline.handle.${edge}`),
    accessibilityValue: `${formatTime(crop[edge])}, ${formatDistanceLabel(distanceM, 2)}`,
    onMove: (position: number, isFinal: boolean) =>
      onCropChange({ ...crop, [edge]: Math.round(bounds.startedAtMs + position * durationMs) }, isFinal),
  });
  const minGap = MIN_CROP_WIDTH / width;

  return (
    <>
      <Animated.View
        style={[
          {
            position: "absolute",
            height: HEIGHT,
            borderWidth: 2,
            borderRadius: 8,
            borderColor: colors.onSurface,
          },
          frameStyle,
        ]}
      />
      <CropHandle
        {...getHandleProps("startedAtMs")}
        side="left"
        position={start}
        settledPosition={settledStart}
        minPosition={0}
        maxPosition={Math.max(0, settledEnd - minGap)}
      />
      <CropHandle
        {...getHandleProps("endedAtMs")}
        side="right"
        position={end}
        settledPosition={settledEnd}
        minPosition={Math.min(1, settledStart + minGap)}
        maxPosition={1}
      />
    </>
  );
}

/** The recording's speed over time, with a handle at each end of what counts. */
export function CropTimeline(props: CropTimelineProps) {
  const { t } = useTranslation("rides");
  const { formatTime } = useFormatters();
  const { size, onLayout } = useLayoutSize();
  const { analysis, selection } = props;
  return (
    <Card className="gap-2">
      <View
        role="group"
        aria-label={t("edit.timeline.label")}
        onLayout={onLayout}
        className="mx-1"
        style={{ height: HEIGHT }}
      >
        {size && (
          <>
            <TimelineBars
              analysis={analysis}
              countedRanges={listCountedRanges(selection)}
              width={size.width}
              height={HEIGHT}
            />
            <CropFrame {...props} width={size.width} />
          </>
        )}
      </View>
      <View aria-hidden className="flex-row justify-between">
        <AppText variant="caption">
          {t("edit.timeline.start", { time: formatTime(selection.crop.startedAtMs) })}
        </AppText>
        <AppText variant="caption">
          {t("edit.timeline.end", { time: formatTime(selection.crop.endedAtMs) })}
        </AppText>
      </View>
    </Card>
  );
}
