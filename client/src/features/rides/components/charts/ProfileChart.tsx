import type { ProfilePoint } from "@kickwatt/core/ride/analytics/distanceProfile";
import { area, curveMonotoneX, line } from "d3-shape";
import { G, Line, Path, Rect } from "react-native-svg";
import { useTheme } from "../../../../theme/useTheme";
import { ChartCanvas } from "./ChartCanvas";
import { ChartCursor, type ChartScale } from "./ChartCursor";
import { ChartLabel } from "./ChartLabel";
import { DistanceAxis } from "./DistanceAxis";

const PLOT_TOP = 6;
const DISTANCE_AXIS_HEIGHT = 18;
const VALUE_AXIS_WIDTH = 26;
const MIN_HIGHLIGHT_WIDTH = 4;

interface DistanceRange {
  startDistanceM: number;
  lengthM: number;
}

interface ProfileChartProps {
  accessibilityLabel: string;
  height: number;
  points: ProfilePoint[];
  /** The ride's distance, with which the horizontal axis is labelled. */
  distanceM: number;
  /** The distance of points at which the axis ends. Defaults to distanceM. */
  measuredDistanceM?: number;
  /** Enables dragging along the chart, and labels the value at the finger. */
  formatValue?: (value: number) => string;
  minValue: number;
  maxValue: number;
  gridLines?: { value: number; label: string }[];
  /** Drawn as a dashed line. */
  referenceValue?: number;
  highlight?: DistanceRange;
}

function createScale(
  { height, distanceM, measuredDistanceM = distanceM, minValue, maxValue, gridLines = [] }: ProfileChartProps,
  width: number,
): ChartScale {
  const left = gridLines.length > 0 ? VALUE_AXIS_WIDTH : 0;
  const bottom = height - DISTANCE_AXIS_HEIGHT;
  return {
    left,
    right: width,
    bottom,
    getX: (pointDistanceM) => left + (pointDistanceM / measuredDistanceM) * (width - left),
    getY: (value) => bottom - ((value - minValue) / (maxValue - minValue)) * (bottom - PLOT_TOP),
  };
}

function ProfilePlot({
  width,
  height,
  points,
  distanceM,
  gridLines = [],
  referenceValue,
  highlight,
  scale: { left, bottom, getX, getY },
}: ProfileChartProps & { width: number; scale: ChartScale }) {
  const { colors } = useTheme();
  const pixels = points.map((point): [number, number] => [getX(point.distanceM), getY(point.value)]);

  return (
    <>
      {gridLines.map(({ value, label }) => (
        <G key={label}>
          <Line x1={left} x2={width} y1={getY(value)} y2={getY(value)} stroke={colors.track} />
          <ChartLabel x={left - 6} y={getY(value) + 4} textAnchor="end">
            {label}
          </ChartLabel>
        </G>
      ))}
      <Path
        d={area().y0(bottom).curve(curveMonotoneX)(pixels) ?? ""}
        fill={colors.primary}
        fillOpacity={0.16}
      />
      {highlight && (
        <Rect
          x={getX(highlight.startDistanceM)}
          width={Math.max(MIN_HIGHLIGHT_WIDTH, getX(highlight.lengthM) - left)}
          height={bottom}
          rx={2}
          fill={colors.volt}
          fillOpacity={0.55}
        />
      )}
      <Path
        d={line().curve(curveMonotoneX)(pixels) ?? ""}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.25}
        strokeLinejoin="round"
      />
      {referenceValue !== undefined && (
        <Line
          x1={left}
          x2={width}
          y1={getY(referenceValue)}
          y2={getY(referenceValue)}
          stroke={colors.onSurface}
          strokeDasharray={[4, 4]}
        />
      )}
      <DistanceAxis distanceM={distanceM} left={left} right={width} y={height - 3} />
    </>
  );
}

/** An area chart of a value over a ride's distance. */
export function ProfileChart(props: ProfileChartProps) {
  const { accessibilityLabel, height, points, formatValue } = props;
  return (
    <ChartCanvas
      accessibilityLabel={accessibilityLabel}
      height={height}
      renderOverlay={(width) =>
        formatValue && (
          <ChartCursor points={points} scale={createScale(props, width)} formatValue={formatValue} />
        )
      }
    >
      {(width) => <ProfilePlot {...props} width={width} scale={createScale(props, width)} />}
    </ChartCanvas>
  );
}
