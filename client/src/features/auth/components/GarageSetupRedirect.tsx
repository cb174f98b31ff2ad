import { router } from "expo-router";
import { useEffect } from "react";
import { useSession, useSessionManager } from "../hooks/useSession";

/** Continues from onboarding to Garage setup. */
export function GarageSetupRedirect() {
  const session = useSessionManager();
  const state = useSession();
  const isNewRider = state.status === "signedIn" && state.isNewRider;
  useEffect(() => {
    if (!isNewRider) return;
    router.push("/add-scooter");
    // The session outlives this component when Android recreates the activity.
    session.clearNewRiderFlag();
  }, [isNewRider, session]);
  return null;
}
