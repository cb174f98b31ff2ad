import type { EarnedBadge } from "@kickwatt/core/schemas/badge";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useTheme } from "../../../../theme/useTheme";
import { BadgeArtwork } from "./BadgeArtwork";
import { TIER_TONES } from "./medalColors";

const BURST_SIZE = 236;
const BURST_DURATION_MS = 1100;
const RAY_ANGLES_DEG = [0, 60, 120, 180, 240, 300];

function Burst({ color, accentColor }: { color: string; accentColor: string }) {
  return (
    <Svg width={BURST_SIZE} height={BURST_SIZE} viewBox="-50 -50 100 100">
      <Circle r={44} fill={color} opacity={0.06} />
      <Circle r={36} fill={color} opacity={0.1} />
      {RAY_ANGLES_DEG.map((angleDeg) => (
        <G key={angleDeg} transform={`rotate(${angleDeg})`}>
          <Path d="M0-39v-8" stroke={color} strokeWidth={1.6} strokeLinecap="round" />
          <Path d="M42-3.5Q42 0 45.5 0 42 0 42 3.5 42 0 38.5 0 42 0 42-3.5z" fill={accentColor} />
          <Circle cx={12.5} cy={-46} r={0.9} fill={color} />
        </G>
      ))}
    </Svg>
  );
}

/** The medal springs in while its rays spread. With reduced motion, Reanimated shows the final frame at once. */
export function AnimatedBadge({ badge: { code, tier } }: { badge: EarnedBadge }) {
  const { colors } = useTheme();
  const medalScale = useSharedValue(0.3);
  const burstProgress = useSharedValue(0);

  useEffect(() => {
    medalScale.set(withSpring(1, { duration: 700, dampingRatio: 0.5 }));
    burstProgress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [medalScale, burstProgress]);

  const medalStyle = useAnimatedStyle(() => ({ transform: [{ scale: medalScale.get() }] }));
  const burstStyle = useAnimatedStyle(() => {
    const progress = burstProgress.get();
    return {
      opacity: progress,
      transform: [{ scale: (1 + progress) / 2 }, { rotate: `${progress * 60}deg` }],
    };
  });

  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: BURST_SIZE, height: BURST_SIZE }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, burstStyle]}>
        <Burst color={colors[TIER_TONES[tier]]} accentColor={colors.primary} />
      </Animated.View>
      <Animated.View style={medalStyle}>
        <BadgeArtwork code={code} tier={tier} size={156} />
      </Animated.View>
    </View>
  );
}
