import { z } from "zod";
import { idSchema } from "./common";

export const MAX_ACCESS_CHECK_ID_COUNT = 500;

const idListSchema = z.array(idSchema).max(MAX_ACCESS_CHECK_ID_COUNT);

/** The profiles and rides of other riders that a phone has cached. */
export const accessCheckRequestSchema = z.object({ profileIds: idListSchema, rideIds: idListSchema });
export type AccessCheckRequest = z.infer<typeof accessCheckRequestSchema>;

/** The requested ids that the viewer may not see. An unknown id is refused like any other. */
export const accessCheckSchema = z.object({
  refusedProfileIds: idListSchema,
  refusedRideIds: idListSchema,
  /** The visible rides whose route the viewer may not see. */
  hiddenRouteRideIds: idListSchema,
});
export type AccessCheck = z.infer<typeof accessCheckSchema>;
