import { router } from "expo-router";
import { useEffect } from "react";
import { useSession } from "../../auth/hooks/useSession";

/** Continues from onboarding to Garage setup. */
export function GarageSetupRedirect() {
  const session = useSession();
  const isNewRider = session.status === "signedIn" && session.isNewRider;
  useEffect(() => {
    if (isNewRider) router.push("/add-scooter");
  }, [isNewRider]);
  return null;
}
