import { usePreventRemove } from "expo-router/react-navigation";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Pressable, StyleSheet } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { AppText } from "../../../components/AppText";
import { TOUCH_TARGETS } from "../../../theme/tokens";
import { useTheme } from "../../../theme/useTheme";

const HOLD_DURATION_MS = 1000;
/** The fill tells how long to hold, so it also runs with reduced motion. */
const HOLD_TRANSITION = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** The only control of the locked Ride screen. While it is mounted, Android's back gesture does not leave the screen. */
export function UnlockButton({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation("recording");
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  usePreventRemove(true, () => AccessibilityInfo.announceForAccessibility(t("unlock")));

  return (
    <Pressable
      role="button"
      aria-label={t("unlock")}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={onUnlock}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={() => progress.set(withTiming(1, HOLD_TRANSITION))}
      onPressOut={() => progress.set(withTiming(0))}
      onLongPress={onUnlock}
      className="flex-row items-center justify-center gap-2 overflow-hidden rounded-control border border-primary bg-surface"
      style={{ minHeight: TOUCH_TARGETS.riding }}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.primary, opacity: 0.3, transformOrigin: "left" },
          fillStyle,
        ]}
      />
      <Lock size={22} color={colors.primary} strokeWidth={2.4} />
      <AppText variant="heading" selectable={false}>
        {t("unlock")}
      </AppText>
    </Pressable>
  );
}
