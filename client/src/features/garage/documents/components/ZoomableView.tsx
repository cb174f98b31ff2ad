import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useLayoutSize } from "../../../../components/useLayoutSize";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
/** The strip at the left edge that is left to iOS's back gesture. */
const BACK_GESTURE_WIDTH = 24;

/** Limits offset so that content of length, magnified by scale, still covers its frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch or double tap to zoom, and drag to move. */
export function ZoomableView({ children }: PropsWithChildren) {
  const { size, onLayout } = useLayoutSize();
  const { width, height } = size ?? { width: 0, height: 0 };
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}>
      <View collapsable={false} onLayout={onLayout} style={{ flex: 1, overflow: "hidden" }}>
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
