// SCAFFOLD(volts)
import type { Ride } from "@kickwatt/core/schemas/ride";
/** The volt button, or the count on an own ride, with the givers. */
export function VoltBar(_props: { ride: Ride }) {
  return null;
}
