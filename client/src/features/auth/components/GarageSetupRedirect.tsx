import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { useIsNewRider, useSessionManager } from "../hooks/useSession";

const GARAGE_SETUP_PATHNAME = "/add-scooter";

/** Continues from onboarding to Garage setup. */
export function GarageSetupRedirect() {
  const session = useSessionManager();
  const isNewRider = useIsNewRider();
  const isSetupOpen = usePathname() === GARAGE_SETUP_PATHNAME;
  useEffect(() => {
    if (!isNewRider) return;
    // The session outlives this component when Android recreates the activity.
    if (isSetupOpen) session.clearNewRiderFlag();
    else router.push({ pathname: GARAGE_SETUP_PATHNAME, params: { onboarding: "true" } });
  }, [isNewRider, isSetupOpen, session]);
  return null;
}
