// SCAFFOLD(volts)
import type { Ride } from "@kickwatt/core/schemas/ride";

export function FeedRideCard(_props: { ride: Ride }) {
  return null;
}
