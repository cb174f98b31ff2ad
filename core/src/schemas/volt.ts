import { z } from "zod";
import { createPageSchema, idSchema, timestampSchema } from "./common";
import { followStateSchema } from "./follow";
import { rideSchema } from "./ride";

/** The response to giving or taking back a volt. */
export const voltStateSchema = rideSchema.pick({ voltCount: true, hasVolted: true });
export type VoltState = z.infer<typeof voltStateSchema>;

/** The fields of a Ride that are needed to show its volts and to give one. */
export const rideVoltsSchema = rideSchema.pick({
  id: true,
  ownerId: true,
  ownerHandle: true,
  voltCount: true,
  hasVolted: true,
  recentVoltGivers: true,
});
export type RideVolts = z.infer<typeof rideVoltsSchema>;

/** The fields of a Ride from which the app derives its title. */
export const rideNameSchema = rideSchema.pick({ title: true, startedAt: true });

/** The ride that "Volt back" goes to: a giver's latest ride that the viewer may see. */
export const voltBackRideSchema = rideVoltsSchema.extend(rideNameSchema.shape);
export type VoltBackRide = z.infer<typeof voltBackRideSchema>;

const voltGiverSchema = z.object({
  id: idSchema,
  handle: z.string(),
  givenAt: timestampSchema,
  followState: followStateSchema,
  /** Null unless the viewer owns the ride that got the volt. */
  latestRide: voltBackRideSchema.nullable(),
});
export type VoltGiver = z.infer<typeof voltGiverSchema>;

export const voltGiverPageSchema = createPageSchema(voltGiverSchema).extend({ ride: rideVoltsSchema });
export type VoltGiverPage = z.infer<typeof voltGiverPageSchema>;
