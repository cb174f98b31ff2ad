import {
  HARD_STOP_MPS2,
  type AccelerationAnalysis,
  type AccelerationSample,
} from "@kickwatt/core/ride/analytics/acceleration";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { G, Line, Rect } from "react-native-svg";
import { useFormatters } from "../../../../services/useFormatters";
import { useTheme } from "../../../../theme/useTheme";
import { ChartCanvas } from "../../components/charts/ChartCanvas";
import { ChartLabel } from "../../components/charts/ChartLabel";

const BAR_COUNT = 48;
const BAR_GAP = 2;
const PLOT_HEIGHT = 104;
const AXIS_HEIGHT = 20;

/** The strongest acceleration and braking in each of BAR_COUNT equal spans of time. */
function createBars(samples: AccelerationSample[]) {
  const startTimeMs = samples[0]?.startTimeMs ?? 0;
  const endTimeMs = samples.at(-1)?.endTimeMs ?? 0;
  const bars = Array.from({ length: BAR_COUNT }, () => ({ accelerationMps2: 0, brakingMps2: 0 }));
  for (const sample of samples) {
    const bar =
      bars[Math.floor(((sample.startTimeMs - startTimeMs) / (endTimeMs - startTimeMs)) * BAR_COUNT)];
    if (!bar) continue;
    bar.accelerationMps2 = Math.max(bar.accelerationMps2, sample.accelerationMps2);
    bar.brakingMps2 = Math.max(bar.brakingMps2, -sample.accelerationMps2);
  }
  return { bars, startTimeMs, endTimeMs };
}

/** Acceleration above the zero line and braking below it, over the time of day. */
export function AccelerationChart({ analysis }: { analysis: AccelerationAnalysis }) {
  const { t } = useTranslation("analytics");
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const { bars, startTimeMs, endTimeMs } = useMemo(() => createBars(analysis.samples), [analysis]);
  const pixelsPerMps2 =
    PLOT_HEIGHT / (analysis.maxAccelerationMps2 + Math.max(analysis.maxBrakingMps2, HARD_STOP_MPS2));
  const zeroY = analysis.maxAccelerationMps2 * pixelsPerMps2;
  const hardStopY = zeroY + HARD_STOP_MPS2 * pixelsPerMps2;
  const labelY = PLOT_HEIGHT + AXIS_HEIGHT - 3;

  return (
    <ChartCanvas accessibilityLabel={t("acceleration.title")} height={PLOT_HEIGHT + AXIS_HEIGHT}>
      {(width) => (
        <>
          <Line x1={0} x2={width} y1={zeroY} y2={zeroY} stroke={colors.track} />
          {bars.map(({ accelerationMps2, brakingMps2 }, index) => {
            const barProps = { x: (index * width) / BAR_COUNT, width: width / BAR_COUNT - BAR_GAP, rx: 2 };
            return (
              <G key={index}>
                <Rect
                  {...barProps}
                  y={zeroY - accelerationMps2 * pixelsPerMps2}
                  height={accelerationMps2 * pixelsPerMps2}
                  fill={colors.primary}
                />
                <Rect
                  {...barProps}
                  y={zeroY}
                  height={brakingMps2 * pixelsPerMps2}
                  fill={brakingMps2 >= HARD_STOP_MPS2 ? colors.error : colors.warning}
                />
              </G>
            );
          })}
          <Line
            x1={0}
            x2={width}
            y1={hardStopY}
            y2={hardStopY}
            stroke={colors.onSurface}
            strokeDasharray={[4, 4]}
          />
          <ChartLabel x={0} y={labelY}>
            {formatTime(startTimeMs)}
          </ChartLabel>
          <ChartLabel x={width} y={labelY} textAnchor="end">
            {formatTime(endTimeMs)}
          </ChartLabel>
        </>
      )}
    </ChartCanvas>
  );
}
