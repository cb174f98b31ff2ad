import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const DURATION_MS = 320;
const ROLL_DISTANCE = 18;

interface RollingCountProps {
  count: number;
  renderCount: (count: number) => ReactNode;
}

function CountTransition({
  previousCount,
  count,
  renderCount,
}: RollingCountProps & { previousCount: number }) {
  const progress = useSharedValue(0);
  const offset = count > previousCount ? ROLL_DISTANCE : -ROLL_DISTANCE;
  const enteringStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: offset * (1 - progress.get()) }],
  }));
  const exitingStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ translateY: -offset * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <View className="overflow-hidden">
      <Animated.View aria-hidden style={[{ position: "absolute" }, exitingStyle]}>
        {renderCount(previousCount)}
      </Animated.View>
      <Animated.View style={enteringStyle}>{renderCount(count)}</Animated.View>
    </View>
  );
}

/** Rolls up to a higher count and down to a lower one. */
export function RollingCount({ count, renderCount }: RollingCountProps) {
  const [transition, setTransition] = useState({ previousCount: count, count });
  if (transition.count !== count) setTransition({ previousCount: transition.count, count });

  if (transition.previousCount === count) return renderCount(count);
  return <CountTransition key={count} {...transition} renderCount={renderCount} />;
}
