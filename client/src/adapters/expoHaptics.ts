import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { AppState, Platform, Vibration } from "react-native";
import type { HapticEffect, Haptics } from "../ports/Haptics";

const isAndroid = Platform.OS === "android";

/** Ride events use the notification patterns on Android too: touch feedback is too faint for a handlebar. */
const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => (isAndroid ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync()),
  volt: () =>
    isAndroid
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Rigid),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  pause: () => notificationAsync(NotificationFeedbackType.Warning),
  resume: () => impactAsync(ImpactFeedbackStyle.Heavy),
  alert: () => notificationAsync(NotificationFeedbackType.Error),
};

const BACKGROUND_PULSE_COUNTS: Partial<Record<HapticEffect, number>> = { resume: 1, pause: 2, alert: 3 };
const ANDROID_PULSE_MS = 200;
/** iOS vibrates for a fixed 400 ms. */
const IOS_PULSE_PERIOD_MS = 600;

/** An Android pattern alternates waits and pulses. An iOS pattern holds only the waits. */
function createVibrationPattern(pulseCount: number): number[] {
  return Array.from({ length: pulseCount }).flatMap((_, index) => {
    if (isAndroid) return [index === 0 ? 0 : ANDROID_PULSE_MS, ANDROID_PULSE_MS];
    return [index === 0 ? 0 : IOS_PULSE_PERIOD_MS];
  });
}

export const expoHaptics: Haptics = {
  async playEffect(effect) {
    const pulseCount = BACKGROUND_PULSE_COUNTS[effect];
    // iOS plays haptics only in the foreground, and they are too faint for a pocket.
    if (pulseCount && AppState.currentState !== "active") {
      Vibration.vibrate(createVibrationPattern(pulseCount));
    } else await EFFECT_PLAYERS[effect]();
  },
};
