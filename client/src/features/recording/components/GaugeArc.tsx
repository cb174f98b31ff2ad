import { convertSpeed } from "@kickwatt/core/units/conversions";
import { useEffect } from "react";
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import { Path } from "react-native-svg";
import { useProfile } from "../../../services/useRider";
import { useTheme } from "../../../theme/useTheme";
import { ARC_LENGTH, ARC_PATH, GAUGE } from "../core/gauge";
import { useAttentionTone } from "../hooks/useAttentionTone";
import { useLiveRide } from "../hooks/useLiveRide";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Ends just before the next fix. Reanimated skips it when the rider has reduced motion on. */
const TRANSITION = { duration: 900, easing: Easing.out(Easing.quad) };
/** A dash needs some length for its round cap to be drawn as the dot at 0. */
const MIN_FRACTION = 0.001;

/** The filled part of the gauge. It moves on the UI thread between fixes. */
export function GaugeArc({ maxSpeed }: { maxSpeed: number }) {
  const { colors } = useTheme();
  const { units } = useProfile();
  const isInTransit = useLiveRide((ride) => ride.transit !== null);
  const speedKmh = useLiveRide((ride) => ride.speedKmh);
  const tone = useAttentionTone() ?? (isInTransit ? "onSurfaceVariant" : "primary");
  const targetFraction = Math.min(1, Math.max(MIN_FRACTION, convertSpeed(speedKmh ?? 0, units) / maxSpeed));
  const fraction = useSharedValue(targetFraction);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH * (1 - fraction.get()) }));

  useEffect(() => {
    fraction.set(withTiming(targetFraction, TRANSITION));
  }, [fraction, targetFraction]);

  return (
    <AnimatedPath
      d={ARC_PATH}
      fill="none"
      stroke={colors[tone]}
      strokeOpacity={speedKmh === null ? 0 : 1}
      strokeWidth={GAUGE.strokeWidth}
      strokeLinecap="round"
      strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
      animatedProps={animatedProps}
    />
  );
}
