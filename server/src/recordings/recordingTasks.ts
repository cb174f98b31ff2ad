import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { constants, createGzip } from "node:zlib";
import { computePathLengthM } from "@kickwatt/core/geo/coordinates";
import { decodePolyline } from "@kickwatt/core/geo/paths";
import { generateGpxChunks } from "@kickwatt/core/ride/gpx";
import { createPointBatches, parseRideRecording } from "@kickwatt/core/ride/rideTransfer";
import { createTrimmedPolyline } from "@kickwatt/core/ride/trimRoute";
import type { RideResult, TimeRange, TrackSection } from "@kickwatt/core/ride/types";
import { filterRecordingPoints, verifyRide, type RideRecording } from "@kickwatt/core/ride/verifyRide";
import { listCrossedCells } from "@kickwatt/core/territory/cells";
import type { RideUpload } from "../repositories/rideUpload.repository";
import { decompressPoints } from "./pointCodec";

// The computations whose time and memory grow with a recording. They use no database, so a child process can run them.

/** The cost of trimming follows a route's length, and no rule bounds that of a rejected ride. */
const MAX_REJECTED_ROUTE_LENGTH_M = 300_000;

export interface StoredRecording {
  ride: RideUpload;
  /** In index order. */
  compressedBatches: Buffer[];
}

export interface RideCells {
  cellIds: string[];
  /** The cells of the trimmed polyline. */
  sharedCellIds: string[];
}

export interface RideMeasurement extends Pick<RideResult, "rejectReason" | "metrics" | "splits">, RideCells {
  countedRanges: TimeRange[];
  trimmedPolyline: string | null;
}

function decompressRecording({ ride, compressedBatches }: StoredRecording): RideRecording {
  const points = compressedBatches.flatMap(decompressPoints);
  return parseRideRecording(ride, { points, manualPauses: ride.manualPauses });
}

function listSectionRanges(sections: TrackSection[]): TimeRange[] {
  return sections.flatMap((section) => {
    const [first, last] = [section[0], section.at(-1)];
    return first && last ? { startedAtMs: first.t, endedAtMs: last.t } : [];
  });
}

export function measureRecording(recording: StoredRecording): RideMeasurement {
  const result = verifyRide(decompressRecording(recording));
  const { rejectReason, metrics, splits, sections } = result;
  if (rejectReason) {
    const routeLengthM = sections.reduce((sum, section) => sum + computePathLengthM(section), 0);
    const trimmedPolyline = routeLengthM > MAX_REJECTED_ROUTE_LENGTH_M ? null : createTrimmedPolyline(result);
    return {
      rejectReason,
      metrics,
      trimmedPolyline,
      splits: [],
      countedRanges: [],
      cellIds: [],
      sharedCellIds: [],
    };
  }

  const trimmedPolyline = createTrimmedPolyline(result);
  return {
    rejectReason,
    metrics,
    trimmedPolyline,
    splits,
    countedRanges: listSectionRanges(sections),
    cellIds: listCrossedCells(sections),
    sharedCellIds: listCrossedCells([decodePolyline(trimmedPolyline ?? "")]),
  };
}

function gzipChunks(chunks: Iterable<string>): Promise<Buffer> {
  return pipeline(Readable.from(chunks), createGzip({ level: constants.Z_BEST_SPEED }), buffer);
}

/** Yields the JSON of a RidePoints in parts, which keeps the whole text out of memory. */
function* generatePointsJson(recording: StoredRecording): Generator<string> {
  yield `{"manualPauses":${JSON.stringify(recording.ride.manualPauses)},"points":[`;
  for (const { startIndex, points } of createPointBatches(
    filterRecordingPoints(decompressRecording(recording)),
  )) {
    yield (startIndex === 0 ? "" : ",") + points.map((point) => JSON.stringify(point)).join();
  }
  yield "]}";
}

export function createGzippedPointsJson(recording: StoredRecording): Promise<Buffer> {
  return gzipChunks(generatePointsJson(recording));
}

export function createGzippedGpx(
  recording: StoredRecording,
  scooterNickname: string | null,
): Promise<Buffer> {
  return gzipChunks(generateGpxChunks(decompressRecording(recording), scooterNickname));
}
