import { parseRideRecording } from "@kickwatt/core/ride/rideTransfer";
import { createTrimmedPolyline } from "@kickwatt/core/ride/trimRoute";
import { verifyRide } from "@kickwatt/core/ride/verifyRide";
import type { Ride } from "@kickwatt/core/schemas/ride";
import {
  createRideRequestSchema,
  pointBatchRequestSchema,
  updateRideRequestSchema,
} from "@kickwatt/core/schemas/rideUpload";
import { createTestPage, createTestRide } from "./fixtures";
import { createErrorResponse, createResponse, type ServerState, type SessionRoutes } from "./state";

const ZERO_METRICS = { distanceM: 0, movingSeconds: 0, topSpeedKmh: 0, avgSpeedKmh: 0, elevGainM: 0 };

function findRidePoints(state: ServerState, rideId: string) {
  const upload = state.uploads.get(rideId);
  return upload && { points: [...upload.pointsByIndex.values()], manualPauses: upload.request.manualPauses };
}

function getMeasurementKey({ scooterId, excludedRanges }: Ride) {
  return JSON.stringify([scooterId, excludedRanges]);
}

/** Returns ride with its verdict, or unchanged while points are missing. */
function verifyIfComplete(state: ServerState, ride: Ride): Ride {
  const ridePoints = findRidePoints(state, ride.id);
  if (!ridePoints || ridePoints.points.length !== state.uploads.get(ride.id)?.request.pointCount) return ride;
  const result = verifyRide(parseRideRecording(ride, ridePoints));
  const { metrics, rejectReason } = result;
  const status = rejectReason ? "rejected" : "verified";
  return { ...ride, ...metrics, status, rejectReason, trimmedPolyline: createTrimmedPolyline(result) };
}

/** Visibility is not modelled: every ride in the state is visible to every rider. */
export const RIDE_ROUTES: SessionRoutes = {
  "POST /rides": ({ state, account, body }) => {
    const request = createRideRequestSchema.parse(body);
    const { id, startedAt, endedAt } = request;
    if (state.deletedRideIds.has(id)) return createErrorResponse("ride_deleted");
    if (state.rides.has(id)) return createResponse(state.rides.get(id));

    const owner = { ownerId: account.id, ownerHandle: account.profile?.handle };
    const ride = createTestRide({
      ...ZERO_METRICS,
      ...owner,
      ...updateRideRequestSchema.parse(body),
      id,
      startedAt,
      endedAt,
      status: "uploading",
    });
    state.uploads.set(id, { request, pointsByIndex: new Map() });
    state.rides.set(id, verifyIfComplete(state, ride));
    return createResponse(ride, 201);
  },

  "POST /rides/:id/points": ({ state, id, body }) => {
    const { startIndex, points } = pointBatchRequestSchema.parse(body);
    const upload = state.uploads.get(id);
    if (!upload) return createErrorResponse(state.deletedRideIds.has(id) ? "ride_deleted" : "not_found");
    if (startIndex + points.length > upload.request.pointCount) {
      return createErrorResponse("validation_failed");
    }
    points.forEach((point, offset) => upload.pointsByIndex.set(startIndex + offset, point));
    state.rides.set(id, verifyIfComplete(state, state.rides.get(id)));
    return createResponse({ receivedPointCount: upload.pointsByIndex.size });
  },

  "GET /rides": ({ state, account }) => {
    const rides = [...state.rides.values()].filter(({ ownerId }) => ownerId === account.id);
    return createResponse(createTestPage(rides.sort((a, b) => b.startedAt.localeCompare(a.startedAt))));
  },

  "GET /rides/:id": ({ state, id }) =>
    state.rides.has(id) ? createResponse(state.rides.get(id)) : createErrorResponse("not_found"),

  "PATCH /rides/:id": ({ state, account, id, body }) => {
    const changes = updateRideRequestSchema.parse(body);
    const ride = state.rides.get(id);
    if (ride?.ownerId !== account.id) {
      return createErrorResponse(state.deletedRideIds.has(id) ? "ride_deleted" : "not_found");
    }
    let editedRide = { ...ride, ...changes };
    if (editedRide.scooterId !== ride.scooterId) {
      const model = state.scooters.find((scooter) => scooter.id === editedRide.scooterId)?.model;
      if (!model) return createErrorResponse("validation_failed");
      editedRide.scooterModelName = `${model.brand} ${model.model}`;
    }
    if (ride.status !== "uploading" && getMeasurementKey(editedRide) !== getMeasurementKey(ride)) {
      if (ride.isSeasonClosed) return createErrorResponse("season_closed");
      editedRide = verifyIfComplete(state, editedRide);
      if (ride.status === "verified" && editedRide.rejectReason) {
        return createErrorResponse("edit_would_reject");
      }
    }
    state.rides.set(id, editedRide);
    return createResponse(editedRide);
  },

  "GET /rides/:id/points": ({ state, id }) =>
    state.uploads.has(id) ? createResponse(findRidePoints(state, id)) : createErrorResponse("not_found"),

  "DELETE /rides/:id": ({ state, id }) => {
    state.rides.delete(id);
    state.uploads.delete(id);
    state.deletedRideIds.add(id);
    return createResponse("", 204);
  },
};
