import type { RecordingAnalysis, TimeRange } from "@kickwatt/core/ride/types";
import { useMemo } from "react";
import Svg, { Path } from "react-native-svg";
import type { Size } from "../../../../components/map/projection";
import { useTheme } from "../../../../theme/useTheme";
import { createSpeedTimeline } from "../core/speedTimeline";

const BAR_SPACING = 4.5;
const BAR_WIDTH = 2.75;
const VERTICAL_PADDING = 7;

interface TimelineBarsProps extends Size {
  analysis: RecordingAnalysis;
  countedRanges: TimeRange[];
}

/** The recording's speed over time, green where it counts and grey elsewhere. */
export function TimelineBars({ analysis, countedRanges, width, height }: TimelineBarsProps) {
  const { colors } = useTheme();
  const bars = useMemo(() => {
    const barCount = Math.floor(width / BAR_SPACING);
    return createSpeedTimeline(analysis, barCount).map(({ middleTimeMs, heightFraction }, index) => {
      const x = ((index + 0.5) * width) / barCount;
      const length = Math.max(0.1, heightFraction * (height - 2 * VERTICAL_PADDING));
      return { middleTimeMs, command: `M${x.toFixed(1)} ${height - VERTICAL_PADDING}v-${length.toFixed(1)}` };
    });
  }, [analysis, height, width]);

  const isCounted = (timeMs: number) =>
    countedRanges.some((range) => range.startedAtMs <= timeMs && timeMs < range.endedAtMs);
  const createPath = (isCountedPath: boolean) =>
    bars
      .filter((bar) => isCounted(bar.middleTimeMs) === isCountedPath)
      .map((bar) => bar.command)
      .join("");

  return (
    <Svg width={width} height={height} strokeWidth={BAR_WIDTH} strokeLinecap="round">
      <Path d={createPath(false)} stroke={colors.onSurfaceVariant} strokeOpacity={0.4} />
      <Path d={createPath(true)} stroke={colors.primary} />
    </Svg>
  );
}
