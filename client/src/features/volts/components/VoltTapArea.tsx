import type { RideVolts } from "@kickwatt/core/schemas/volt";
import Zap from "lucide-react-native/icons/zap";
import { useEffect, useState, type PropsWithChildren } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useTheme } from "../../../theme/useTheme";
import { useRideVolts } from "../hooks/useRideVolts";
import { useVoltTap } from "../hooks/useVoltTap";
import { SparkBurst } from "./SparkBurst";

const BOLT_SIZE = 36;
const BURST_DURATION_MS = 800;
/** A single tap takes effect after this time. */
const DOUBLE_TAP_TIMEOUT_MS = 250;
/** In points from the first touch. The library's default is unlimited, which makes a horizontal swipe a tap. */
const MAX_TAP_DISTANCES = { single: 12, double: 64 };

/** A bolt that grows and fades inside its sparks, centred on x and y. It plays once, on mount. */
function TapBurst({ x, y }: { x: number; y: number }) {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const boltStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.7, 1], [0, 1, 1, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 0.2, 0.4, 1], [0.4, 1.5, 1.2, 1.3]) }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View
      className="absolute items-center justify-center"
      style={{ left: x - BOLT_SIZE / 2, top: y - BOLT_SIZE / 2, pointerEvents: "none" }}
    >
      <SparkBurst boltSize={BOLT_SIZE} />
      <Animated.View style={boltStyle}>
        <Zap size={BOLT_SIZE} color={colors.voltText} fill={colors.volt} strokeWidth={1.2} />
      </Animated.View>
    </View>
  );
}

interface VoltTapAreaProps extends PropsWithChildren {
  ride: RideVolts;
  onSingleTap: () => void;
}

/**
 * A double tap on children gives a volt, with a burst at the finger. Screen readers skip the area and use the volt
 * button. In a recycled list row, key it by the ride's id.
 */
export function VoltTapArea({ ride, onSingleTap, children }: VoltTapAreaProps) {
  const { handleTap, boltProps } = useVoltTap(useRideVolts(ride));
  const [tapPosition, setTapPosition] = useState<{ x: number; y: number } | null>(null);

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCES.double)
    .maxDelay(DOUBLE_TAP_TIMEOUT_MS)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      setTapPosition({ x, y });
      handleTap();
    });
  const singleTap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCES.single)
    .runOnJS(true)
    .onStart(() => onSingleTap());

  return (
    <GestureDetector gesture={Gesture.Exclusive(doubleTap, singleTap)} touchAction="pan-y">
      <View testID="voltTapArea" aria-hidden collapsable={false} style={{ zIndex: 1 }}>
        {children}
        {tapPosition && <TapBurst key={boltProps.pulseCount} {...tapPosition} />}
      </View>
    </GestureDetector>
  );
}
