import { useSegments } from "expo-router";
import { useIsRideRunning } from "../../recording/hooks/useLiveRide";
import { useNewBadges } from "../hooks/useNewBadges";
import { CelebrationDialog } from "./CelebrationDialog";

/** Celebrates each new badge once. It waits while a ride runs, and while a form or the Paywall is open. */
export function BadgeCelebration() {
  const { newBadges, dismissNewBadges } = useNewBadges();
  const isRideRunning = useIsRideRunning();
  const isModalRouteOpen = useSegments().some((segment) => segment === "(modals)");
  if (newBadges.length === 0 || isRideRunning || isModalRouteOpen) return null;
  return <CelebrationDialog badges={newBadges} onDismiss={dismissNewBadges} />;
}
