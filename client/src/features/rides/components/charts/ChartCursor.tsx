import type { ProfilePoint } from "@kickwatt/core/ride/analytics/distanceProfile";
import { least } from "d3-array";
import { useContext, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { AppText } from "../../../../components/AppText";
import { useFormatters } from "../../../../services/useFormatters";
import { ChartCursorContext } from "../../hooks/useChartCursor";

/** A finger that moves this far sideways drags the cursor. One that first moves as far up or down scrolls. */
const DRAG_THRESHOLD = 8;
const DOT_RADIUS = 6;

/** The plot area of a chart, and the pixels of a distance and of a value. */
export interface ChartScale {
  left: number;
  right: number;
  bottom: number;
  getX: (distanceM: number) => number;
  getY: (value: number) => number;
}

interface ChartCursorProps {
  points: ProfilePoint[];
  scale: ChartScale;
  formatValue: (value: number) => string;
}

function CursorMark({ x, y, label, scale }: { x: number; y: number; label: string; scale: ChartScale }) {
  return (
    <>
      <View className="absolute w-px bg-onSurface" style={{ left: x, height: scale.bottom }} />
      <View
        className="absolute rounded-full border-2 border-onSurface bg-info"
        style={{ left: x - DOT_RADIUS, top: y - DOT_RADIUS, width: 2 * DOT_RADIUS, height: 2 * DOT_RADIUS }}
      />
      <View className="absolute bottom-full left-0 right-0 flex-row pb-1.5">
        <View style={{ flexGrow: x }} />
        <View className="rounded-full bg-onSurface px-3 py-1">
          <AppText variant="label" color="surface">
            {label}
          </AppText>
        </View>
        <View style={{ flexGrow: Math.max(0, scale.right - x) }} />
      </View>
    </>
  );
}

/** Covers a chart. While the rider drags along it, it marks the nearest point and reports its distance to the map. */
export function ChartCursor({ points, scale, formatValue }: ChartCursorProps) {
  const { formatDistanceLabel } = useFormatters();
  const cursorStore = useContext(ChartCursorContext);
  const [point, setPoint] = useState<ProfilePoint | undefined>();

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(({ y, absoluteY }) => {
      const top = absoluteY - y;
      cursorStore.setState({ chartSpan: { top, bottom: top + scale.bottom } });
    })
    .onUpdate(({ x }) => {
      const nearestPoint = least(points, ({ distanceM }) => Math.abs(scale.getX(distanceM) - x));
      setPoint(nearestPoint);
      cursorStore.setState({ distanceM: nearestPoint?.distanceM ?? null });
    })
    .onFinalize(() => {
      setPoint(undefined);
      cursorStore.setState({ distanceM: null, chartSpan: null });
    });

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} className="absolute inset-0">
        {point && (
          <CursorMark
            x={scale.getX(point.distanceM)}
            y={scale.getY(point.value)}
            label={`${formatDistanceLabel(point.distanceM)} · ${formatValue(point.value)}`}
            scale={scale}
          />
        )}
      </View>
    </GestureDetector>
  );
}
