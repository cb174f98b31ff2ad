import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

const PULSE_DURATION_MS = 900;

/** Pulsing blocks with the heights of the content that is loading. */
export function Skeleton({ heights }: { heights: number[] }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.6);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.3, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t("loading")} style={[{ gap: 12 }, pulseStyle]}>
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-track" style={{ height }} />
      ))}
    </Animated.View>
  );
}
