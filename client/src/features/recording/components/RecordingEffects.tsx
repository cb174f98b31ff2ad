import { focusManager } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { useServices } from "../../../composition/useServices";

/** Opens the Ride screen when the app launches with a ride running, and checks the tracking on each return to the app. */
export function RecordingEffects() {
  const { recorder, crashReporter } = useServices();
  useEffect(() => {
    if (recorder.store.getState().ride) router.navigate("/ride");
    return focusManager.subscribe((isFocused) => {
      if (isFocused) recorder.refreshTracking().catch(crashReporter.reportError);
    });
  }, [recorder, crashReporter]);
  return null;
}
