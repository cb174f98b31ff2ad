import Zap from "lucide-react-native/icons/zap";
import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { SparkBurst } from "./SparkBurst";

const PULSE_RISE = { duration: 110 };
const PULSE_SPRING = { mass: 1, stiffness: 320, damping: 14 };

interface VoltBoltProps {
  size: number;
  color: string;
  isFilled: boolean;
  /** The bolt pulses whenever this rises. */
  pulseCount: number;
  /** Sparks fly whenever this rises. */
  burstCount: number;
}

/** With reduced motion, Reanimated skips to the end of each animation, so the bolt only fills. */
export function VoltBolt({ size, color, isFilled, pulseCount, burstCount }: VoltBoltProps) {
  const pulse = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + 0.5 * pulse.get() }, { rotate: `${-14 * pulse.get()}deg` }],
  }));

  useEffect(() => {
    if (pulseCount > 0) pulse.set(withSequence(withTiming(1, PULSE_RISE), withSpring(0, PULSE_SPRING)));
  }, [pulse, pulseCount]);

  return (
    <View aria-hidden className="items-center justify-center" style={{ pointerEvents: "none" }}>
      {burstCount > 0 && <SparkBurst key={burstCount} boltSize={size} />}
      <Animated.View style={pulseStyle}>
        <Zap size={size} color={color} fill={isFilled ? color : "none"} strokeWidth={2.2} />
      </Animated.View>
    </View>
  );
}
