import { focusManager } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { useServices } from "../../../services/useServices";
import { useRecorder } from "../hooks/useRecorder";
import { useRunningRideScooter } from "../hooks/useRunningRideScooter";

/**
 * Opens the Ride screen when the app launches with a ride running, checks the tracking on each return to the app, and
 * passes a change of the scooter's top speed on to the ride.
 */
export function RecordingEffects() {
  const { crashReporter } = useServices();
  const recorder = useRecorder();
  useEffect(() => {
    if (recorder.store.getState().ride) router.navigate("/ride");
    return focusManager.subscribe((isFocused) => {
      if (isFocused) recorder.refreshTracking().catch(crashReporter.reportError);
    });
  }, [recorder, crashReporter]);

  const scooter = useRunningRideScooter();
  useEffect(() => {
    if (scooter) {
      recorder.updateScooterSpeed(scooter.id, scooter.maxSpeedKmh).catch(crashReporter.reportError);
    }
  }, [recorder, scooter, crashReporter]);
  return null;
}
