import { useEffect, useRef, type PropsWithChildren } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { computeMapOffset } from "../core/mapOffset";
import { useChartCursor } from "../hooks/useChartCursor";

/** The screen's header and a margin below it. */
const HEADER_HEIGHT = 66;
const SLIDE_TIMING = { duration: 180 };

/** Slides a map that has scrolled away back into view while the rider drags along a chart. */
export function CursorMapFrame({ children }: PropsWithChildren) {
  const chartSpan = useChartCursor((cursor) => cursor.chartSpan);
  const viewportTop = useSafeAreaInsets().top + HEADER_HEIGHT;
  const viewportBottom = useWindowDimensions().height;
  const frameRef = useRef<View>(null);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    if (!chartSpan) return;
    frameRef.current?.measureInWindow((_left, top, _width, height) => {
      const viewport = { top: viewportTop, bottom: viewportBottom };
      offset.set(
        withTiming(computeMapOffset({ top, bottom: top + height }, chartSpan, viewport), SLIDE_TIMING),
      );
    });
    return () => offset.set(withTiming(0, SLIDE_TIMING));
  }, [chartSpan, offset, viewportBottom, viewportTop]);

  return (
    <View ref={frameRef} collapsable={false} className="z-10">
      <Animated.View style={slideStyle}>{children}</Animated.View>
    </View>
  );
}
