import { rideVoltsSchema, type RideVolts } from "@kickwatt/core/schemas/volt";

/** Returns the volts of every ride in a response, at any depth. */
export function findRideVolts(response: unknown): RideVolts[] {
  if (typeof response !== "object" || response === null) return [];
  const ride = "hasVolted" in response ? rideVoltsSchema.safeParse(response).data : undefined;
  return ride ? [ride] : Object.values(response).flatMap(findRideVolts);
}
