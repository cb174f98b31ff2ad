import { z } from "zod";
import { MAX_BATCH_POINT_COUNT, MAX_RIDE_DURATION_MS, MAX_RIDE_POINT_COUNT } from "../ride/thresholds";
import { HOUR_MS, SECOND_MS } from "../units/conversions";
import { createTextSchema, idSchema, timestampSchema } from "./common";
import { excludedRangeSchema, manualPauseSchema, ridePointSchema } from "./ride";

export const MAX_EXCLUDED_RANGE_COUNT = 100;
export const MAX_RIDE_TITLE_LENGTH = 60;
const MAX_MANUAL_PAUSE_COUNT = 10_000;
/** A phone delivers one fix a second, and an external receiver up to 20. */
const MAX_POINTS_PER_SECOND = 20;
const POINT_COUNT_MARGIN = 100;

function getDurationMs({ startedAt, endedAt }: { startedAt: string; endedAt: string }): number {
  return Date.parse(endedAt) - Date.parse(startedAt);
}

const ORDER_ERROR = { path: ["endedAt"], error: "must not precede startedAt" };

/** One line of text. A blank title is null, for which the app shows its default. */
export const rideTitleSchema = createTextSchema(MAX_RIDE_TITLE_LENGTH).transform(
  (title) => title.replace(/\s+/g, " ") || null,
);

export const updateRideRequestSchema = z
  .object({
    excludedRanges: z
      .array(excludedRangeSchema.refine((range) => getDurationMs(range) >= 0, ORDER_ERROR))
      .max(MAX_EXCLUDED_RANGE_COUNT),
    scooterId: idSchema,
    title: rideTitleSchema.nullable(),
    isHiddenFromOthers: z.boolean(),
  })
  .partial();
export type UpdateRideRequest = z.infer<typeof updateRideRequestSchema>;

/** editedAt is when the rider made the edit, which can be long before it is sent. It defaults to now. */
export const editRideRequestSchema = updateRideRequestSchema.extend({ editedAt: timestampSchema.optional() });
export type EditRideRequest = z.infer<typeof editRideRequestSchema>;

export const createRideRequestSchema = updateRideRequestSchema
  .extend({
    id: idSchema,
    scooterId: idSchema,
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    pointCount: z.int().min(0).max(MAX_RIDE_POINT_COUNT),
    manualPauses: z
      .array(manualPauseSchema.refine((pause) => getDurationMs(pause) >= 0, ORDER_ERROR))
      .max(MAX_MANUAL_PAUSE_COUNT)
      .default([]),
  })
  .refine((ride) => getDurationMs(ride) >= 0, ORDER_ERROR)
  .refine((ride) => getDurationMs(ride) <= MAX_RIDE_DURATION_MS, {
    path: ["endedAt"],
    error: `must be at most ${MAX_RIDE_DURATION_MS / HOUR_MS} h after startedAt`,
  })
  .refine(
    (ride) =>
      ride.pointCount <= POINT_COUNT_MARGIN + (MAX_POINTS_PER_SECOND * getDurationMs(ride)) / SECOND_MS,
    {
      path: ["pointCount"],
      error: `must be at most ${POINT_COUNT_MARGIN} plus ${MAX_POINTS_PER_SECOND} for each second of the ride`,
    },
  );
export type CreateRideRequest = z.infer<typeof createRideRequestSchema>;

export const pointBatchRequestSchema = z.object({
  startIndex: z.int().min(0).max(MAX_RIDE_POINT_COUNT),
  points: z.array(ridePointSchema).max(MAX_BATCH_POINT_COUNT),
});
export type PointBatchRequest = z.infer<typeof pointBatchRequestSchema>;

export const pointBatchResponseSchema = z.object({ receivedPointCount: z.int() });
export type PointBatchResponse = z.infer<typeof pointBatchResponseSchema>;
