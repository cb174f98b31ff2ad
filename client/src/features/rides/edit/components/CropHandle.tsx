import { useCallback, useEffect, useMemo, useRef } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { TOUCH_TARGETS } from "../../../../theme/tokens";

/** The part of the touch target that reaches into the crop. The rest stays reachable when the handles meet. */
const HANDLE_INNER_WIDTH = 14;
/** How far a screen reader's swipe moves a handle, as a fraction of the timeline. */
const ADJUSTMENT_STEP = 0.02;

function clampPosition(position: number, minPosition: number, maxPosition: number): number {
  "worklet";
  return Math.min(Math.max(position, minPosition), maxPosition);
}

interface CropHandleProps {
  side: "left" | "right";
  timelineWidth: number;
  /** All positions run from 0 to 1 along the timeline. */
  position: SharedValue<number>;
  /** The position without the drag in progress. */
  settledPosition: number;
  minPosition: number;
  maxPosition: number;
  accessibilityLabel: string;
  accessibilityValue: string;
  onMove: (position: number, isFinal: boolean) => void;
}

/** One end of the crop. It follows the finger on the UI thread, whatever the JavaScript thread is drawing. */
export function CropHandle({
  side,
  timelineWidth,
  position,
  settledPosition,
  minPosition,
  maxPosition,
  accessibilityLabel,
  accessibilityValue,
  onMove,
}: CropHandleProps) {
  const dragOrigin = useSharedValue(0);
  // onMove changes with each frame of a drag, and the gesture must not be rebuilt for it.
  const onMoveRef = useRef(onMove);
  useEffect(() => {
    onMoveRef.current = onMove;
  });
  const reportMove = useCallback(
    (nextPosition: number, isFinal: boolean) => onMoveRef.current(nextPosition, isFinal),
    [],
  );

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(1)
        .onStart(() => dragOrigin.set(position.get()))
        .onUpdate(({ translationX }) => {
          const nextPosition = clampPosition(
            dragOrigin.get() + Math.round(translationX) / timelineWidth,
            minPosition,
            maxPosition,
          );
          if (nextPosition === position.get()) return;
          position.set(nextPosition);
          scheduleOnRN(reportMove, nextPosition, false);
        })
        .onEnd(() => scheduleOnRN(reportMove, position.get(), true)),
    [dragOrigin, maxPosition, minPosition, position, reportMove, timelineWidth],
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * timelineWidth }],
  }));
  const gripOffset = side === "left" ? TOUCH_TARGETS.regular - HANDLE_INNER_WIDTH : HANDLE_INNER_WIDTH;

  function adjustPosition(actionName: string) {
    const step = actionName === "increment" ? ADJUSTMENT_STEP : -ADJUSTMENT_STEP;
    onMove(clampPosition(settledPosition + step, minPosition, maxPosition), true);
  }

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuetext={accessibilityValue}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => adjustPosition(nativeEvent.actionName)}
        style={[
          { position: "absolute", top: 0, bottom: 0, left: -gripOffset, width: TOUCH_TARGETS.regular },
          positionStyle,
        ]}
      >
        <View
          className="absolute top-1/4 h-1/2 w-2.5 rounded-full bg-onSurface"
          style={{ left: gripOffset - 5 }}
        />
      </Animated.View>
    </GestureDetector>
  );
}
