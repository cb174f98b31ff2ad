import { z } from "zod";
import { createPageSchema, idSchema, timestampSchema, unitsSchema } from "./common";
import { rideHighlightsSchema } from "./highlight";
import { weatherSchema } from "./weather";

/** The latest instant that a Date can hold. */
const MAX_EPOCH_MS = 8.64e15;
const MAX_SENSOR_VALUE = 1_000_000;

const sensorValueSchema = z.number().min(-MAX_SENSOR_VALUE).max(MAX_SENSOR_VALUE).nullable().default(null);

export const ridePointSchema = z.object({
  /** Epoch milliseconds. iOS reports fractions. */
  t: z.number().min(0).max(MAX_EPOCH_MS).overwrite(Math.floor),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  alt: sensorValueSchema,
  accuracyM: sensorValueSchema,
  /** iOS reports an unknown speed as -1. */
  speedMs: sensorValueSchema.transform((speedMs) => (speedMs !== null && speedMs < 0 ? null : speedMs)),
  /** m/s², gravity included. */
  accelMag: sensorValueSchema,
});
export type RidePoint = z.infer<typeof ridePointSchema>;

export const manualPauseSchema = z.object({ startedAt: timestampSchema, endedAt: timestampSchema });

export const excludedRangeSchema = manualPauseSchema.extend({ reason: z.enum(["transit", "manual"]) });

export const ridePointsSchema = z.object({
  points: z.array(ridePointSchema),
  manualPauses: z.array(manualPauseSchema),
});
export type RidePoints = z.infer<typeof ridePointsSchema>;

export const rideMetricsSchema = z.object({
  distanceM: z.number(),
  movingSeconds: z.int(),
  topSpeedKmh: z.number(),
  avgSpeedKmh: z.number(),
  elevGainM: z.number(),
});
export type RideMetrics = z.infer<typeof rideMetricsSchema>;

export const splitSchema = z.object({
  /** Zero-based within its unit. */
  index: z.int(),
  unit: unitsSchema,
  /** Less than one unit for the last, partial split. */
  distanceM: z.number(),
  seconds: z.int(),
  avgSpeedKmh: z.number(),
});
export type Split = z.infer<typeof splitSchema>;

export const rejectReasonSchema = z.enum([
  "too_few_points",
  "speed_too_high",
  "acceleration_too_high",
  "distance_too_short",
  "overlapping_ride",
]);
export type RejectReason = z.infer<typeof rejectReasonSchema>;

/**
 * A ride as one viewer may see it. Its metrics are 0 while the status is "uploading".
 * The defaults complete a response that an earlier release cached.
 */
export const rideSchema = rideMetricsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  ownerHandle: z.string(),
  scooterId: idSchema,
  /** Brand and model. */
  scooterModelName: z.string(),
  title: z.string().nullable().default(null),
  /** The owner's city at the first verdict. */
  city: z.string().nullable().default(null),
  isHiddenFromOthers: z.boolean().default(false),
  /** Empty for everyone but the owner. */
  excludedRanges: z.array(excludedRangeSchema).default([]),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  status: z.enum(["uploading", "verified", "rejected"]),
  rejectReason: rejectReasonSchema.nullable(),
  /** False when the top speed is above twice the model's rated speed. */
  isTopSpeedRanked: z.boolean(),
  /** Why a verified ride is on no board. */
  unrankedReason: z.enum(["average_speed_too_high"]).nullable().default(null),
  /** False when the ride was uploaded after its season had closed. */
  isSeasonRanked: z.boolean().default(true),
  /** The ranges and the scooter of a closed season's ride cannot change. */
  isSeasonClosed: z.boolean().default(false),
  /** The cells that this ride was its owner's first to cross. */
  newCellCount: z.int(),
  /** Null unless the ride is verified. */
  highlights: rideHighlightsSchema.nullable().default(null),
  weather: weatherSchema.nullable(),
  trimmedPolyline: z.string().nullable(),
  /** True when the viewer may see the metrics but not the route. */
  isRouteHidden: z.boolean(),
  voltCount: z.int(),
  hasVolted: z.boolean(),
  /** The latest three givers other than the viewer, newest first. */
  recentVoltGivers: z.array(z.object({ id: idSchema, handle: z.string() })),
  /** A deleted ride answers 404, so a returned ride is never deleted. */
  deleted: z.literal(false),
});
export type Ride = z.infer<typeof rideSchema>;
export const ridePageSchema = createPageSchema(rideSchema);
