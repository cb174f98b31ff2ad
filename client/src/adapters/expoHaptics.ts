import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";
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
  speedAlert: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = { playEffect: (effect) => EFFECT_PLAYERS[effect]() };
