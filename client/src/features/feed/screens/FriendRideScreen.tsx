// SCAFFOLD(volts)
import type { Ride } from "@kickwatt/core/schemas/ride";
/** The whole screen of another rider's ride. */
export function FriendRideScreen(_props: { ride: Ride }) {
  return null;
}
