import type { Ride, RidePoint, RidePoints } from "../schemas/ride";
import type { CreateRideRequest, PointBatchRequest } from "../schemas/rideUpload";
import { MAX_BATCH_POINT_COUNT } from "./thresholds";
import type { ExcludedRange } from "./types";
import type { RideRecording } from "./verifyRide";

interface TimeRange {
  startedAt: string;
  endedAt: string;
}

function formatTimeRange(startedAtMs: number, endedAtMs: number): TimeRange {
  return { startedAt: new Date(startedAtMs).toISOString(), endedAt: new Date(endedAtMs).toISOString() };
}

function parseTimeRange({ startedAt, endedAt }: TimeRange) {
  return { startedAtMs: Date.parse(startedAt), endedAtMs: Date.parse(endedAt) };
}

export function formatExcludedRanges(ranges: readonly ExcludedRange[]): Ride["excludedRanges"] {
  return ranges.map(({ startedAtMs, endedAtMs, reason }) => ({
    ...formatTimeRange(startedAtMs, endedAtMs),
    reason,
  }));
}

export function parseExcludedRanges(ranges: Ride["excludedRanges"]): ExcludedRange[] {
  return ranges.map((range) => ({ ...parseTimeRange(range), reason: range.reason }));
}

/** Builds the body of POST /rides. A pause that was still open at Finish ends with the ride. */
export function createRideRequest(
  id: string,
  scooterId: string,
  recording: RideRecording,
): CreateRideRequest {
  return {
    id,
    scooterId,
    ...formatTimeRange(recording.startedAtMs, recording.endedAtMs),
    pointCount: recording.points.length,
    manualPauses: recording.manualPauses.map(({ startedAtMs, endedAtMs }) =>
      formatTimeRange(startedAtMs, endedAtMs ?? Math.max(startedAtMs, recording.endedAtMs)),
    ),
    excludedRanges: formatExcludedRanges(recording.excludedRanges ?? []),
  };
}

/** Builds the bodies of POST /rides/:id/points. */
export function createPointBatches(points: readonly RidePoint[]): PointBatchRequest[] {
  const batches: PointBatchRequest[] = [];
  for (let startIndex = 0; startIndex < points.length; startIndex += MAX_BATCH_POINT_COUNT) {
    batches.push({ startIndex, points: points.slice(startIndex, startIndex + MAX_BATCH_POINT_COUNT) });
  }
  return batches;
}

/** Rebuilds a recording from its API representation. */
export function parseRideRecording(
  ride: TimeRange & Partial<Pick<Ride, "excludedRanges">>,
  { points, manualPauses }: RidePoints,
): RideRecording {
  return {
    ...parseTimeRange(ride),
    manualPauses: manualPauses.map(parseTimeRange),
    excludedRanges: parseExcludedRanges(ride.excludedRanges ?? []),
    points,
  };
}
