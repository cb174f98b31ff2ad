import { createGpxFileName } from "@kickwatt/core/ride/gpx";
import type { Dependencies } from "../composition/dependencies";
import { createGzippedGpx, createGzippedPointsJson } from "../recordings/recordingTasks";
import { findScooterNickname } from "../repositories/rideUpload.repository";
import type { Viewer } from "../repositories/session.repository";
import { requirePro } from "./proAccess";
import { requireOwnRide } from "./ride.service";

/** Returns the JSON of a RidePoints: the points that pass the point filter, in time order. */
export async function exportGzippedPoints(
  { pool, recordingProcesses }: Dependencies,
  viewer: Viewer,
  rideId: string,
): Promise<Buffer> {
  return recordingProcesses.runTask(createGzippedPointsJson, await requireOwnRide(pool, viewer, rideId));
}

export async function exportGzippedGpx(
  { pool, recordingProcesses }: Dependencies,
  viewer: Viewer,
  rideId: string,
): Promise<{ fileName: string; content: Buffer }> {
  const ride = await requireOwnRide(pool, viewer, rideId);
  requirePro(viewer, "gpxExport");
  const scooterNickname = await findScooterNickname(pool, ride.scooterId);
  return {
    fileName: createGpxFileName(Date.parse(ride.startedAt)),
    content: await recordingProcesses.runTask(createGzippedGpx, ride, scooterNickname),
  };
}
