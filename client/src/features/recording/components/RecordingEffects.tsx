import { focusManager } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { useServices } from "../../../services/useServices";
import { useRecorder } from "../hooks/useRecorder";

/** Opens the Ride screen when the app launches with a ride running, and checks the tracking on each return to the app. */
export function RecordingEffects() {
  const { crashReporter } = useServices();
  const recorder = useRecorder();
  useEffect(() => {
    if (recorder.store.getState().ride) router.navigate("/ride");
    return focusManager.subscribe((isFocused) => {
      if (isFocused) recorder.refreshTracking().catch(crashReporter.reportError);
    });
  }, [recorder, crashReporter]);
  return null;
}
