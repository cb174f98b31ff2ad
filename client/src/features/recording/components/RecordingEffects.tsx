import { router } from "expo-router";
import { useEffect } from "react";
import { useServices } from "../../../composition/useServices";

/** Opens the Ride screen when the app launches with a ride running. */
export function RecordingEffects() {
  const { recorder } = useServices();
  useEffect(() => {
    if (recorder.store.getState().ride) router.navigate("/ride");
  }, [recorder]);
  return null;
}
