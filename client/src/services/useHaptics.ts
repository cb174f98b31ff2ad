import { useCallback } from "react";
import { useRider } from "./useRider";
import { useServices } from "./useServices";
import type { HapticEffect } from "../ports/Haptics";

/** Returns a function that plays an effect unless the rider has switched haptics off. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { haptics, crashReporter } = useServices();
  const { settingsStore } = useRider();
  return useCallback(
    (effect) => {
      if (settingsStore.getState().isHapticsEnabled) {
        haptics.playEffect(effect).catch(crashReporter.reportError);
      }
    },
    [haptics, crashReporter, settingsStore],
  );
}
