import { parseExcludedRanges } from "@kickwatt/core/ride/rideTransfer";
import type { ExcludedRange, ManualPause } from "@kickwatt/core/ride/types";
import { rideMetricsSchema, type Ride, type RideMetrics } from "@kickwatt/core/schemas/ride";
import { hashKey } from "@tanstack/react-query";

/** Both are 0 unless the phone's clock was changed during the ride or disagrees with GPS time. */
export interface ClockOffsets {
  /** Added to the timestamps of new fixes. */
  fixOffsetMs: number;
  /** Added to the phone's clock. */
  clockOffsetMs: number;
}

/** The stored row of a ride between Start and Finish. */
export interface RunningRide extends ClockOffsets {
  id: string;
  profileId: string;
  scooterId: string;
  startedAtMs: number;
  manualPauses: ManualPause[];
  /** Sets the limit above which movement is transit. Null when it is unknown: nothing is transit then. */
  scooterMaxSpeedKmh: number | null;
  /** The ride times at which the rider answered "I'm riding". */
  ridingConfirmedAtMs: number[];
}

export const AUTO_FINISH_REASONS = ["paused", "noFixes", "limit"] as const;

/** Tells the rider that a ride finished itself. */
export interface AutoFinishNotice {
  profileId: string;
  /** Null when the ride had no movement and was discarded. */
  rideId: string | null;
  reason: (typeof AUTO_FINISH_REASONS)[number];
}

export const UPLOAD_STATUSES = ["pending", "verified", "rejected"] as const;
export type UploadStatus = (typeof UPLOAD_STATUSES)[number];

/** The fields of a finished ride that its owner can edit. */
export interface EditableRideFields {
  scooterId: string;
  excludedRanges: readonly ExcludedRange[];
  /** Null until the rider names the ride. */
  title: string | null;
  isHiddenFromOthers: boolean;
}

/** A finished own ride, from the phone or from the server. */
export interface RideSummary extends EditableRideFields {
  id: string;
  startedAtMs: number;
  endedAtMs: number;
  status: UploadStatus;
  /** A RejectReason, or the error code with which the server refused the upload. */
  rejectReason: string | null;
  metrics: RideMetrics;
  trimmedPolyline: string | null;
  /** True while another phone uploads the ride. Its metrics are then unknown and 0. */
  isUploadingFromOtherDevice?: boolean;
}

export function summarizeServerRide(ride: Ride): RideSummary {
  return {
    id: ride.id,
    scooterId: ride.scooterId,
    excludedRanges: parseExcludedRanges(ride.excludedRanges),
    title: ride.title,
    isHiddenFromOthers: ride.isHiddenFromOthers,
    startedAtMs: Date.parse(ride.startedAt),
    endedAtMs: Date.parse(ride.endedAt),
    status: ride.status === "uploading" ? "pending" : ride.status,
    rejectReason: ride.rejectReason,
    metrics: rideMetricsSchema.parse(ride),
    trimmedPolyline: ride.trimmedPolyline,
    isUploadingFromOtherDevice: ride.status === "uploading",
  };
}

function hashRideVersion(ride: RideSummary): string {
  const { scooterId, excludedRanges, title, isHiddenFromOthers, status, rejectReason, metrics } = ride;
  return hashKey([scooterId, excludedRanges, title, isHiddenFromOthers, status, rejectReason, metrics]);
}

/** False when an edit or a verdict lies between two copies of one ride. */
export function isSameRideVersion(first: RideSummary, second: RideSummary): boolean {
  return hashRideVersion(first) === hashRideVersion(second);
}
