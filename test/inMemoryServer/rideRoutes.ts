import { parseRideRecording } from "@kickwatt/core/ride/rideTransfer";
import { createTrimmedPolyline } from "@kickwatt/core/ride/trimRoute";
import { verifyRide } from "@kickwatt/core/ride/verifyRide";
import { createRideRequestSchema, pointBatchRequestSchema } from "@kickwatt/core/schemas/rideUpload";
import { createTestPage, createTestRide } from "./fixtures";
import { createErrorResponse, createResponse, type ServerState, type SessionRoutes } from "./state";

const ZERO_METRICS = { distanceM: 0, movingSeconds: 0, topSpeedKmh: 0, avgSpeedKmh: 0, elevGainM: 0 };

function findRidePoints(state: ServerState, rideId: string) {
  const upload = state.uploads.get(rideId);
  return upload && { points: [...upload.pointsByIndex.values()], manualPauses: upload.request.manualPauses };
}

function verifyIfComplete(state: ServerState, rideId: string) {
  const ride = state.rides.get(rideId);
  const ridePoints = findRidePoints(state, rideId);
  if (!ride || !ridePoints || ridePoints.points.length !== state.uploads.get(rideId)?.request.pointCount) {
    return;
  }
  const { metrics, rejectReason, sections } = verifyRide(parseRideRecording(ride, ridePoints));
  const status = rejectReason ? "rejected" : "verified";
  state.rides.set(rideId, {
    ...ride,
    ...metrics,
    status,
    rejectReason,
    trimmedPolyline: createTrimmedPolyline(sections),
  });
}

/** Visibility is not modelled: every ride in the state is visible to every rider. */
export const RIDE_ROUTES: SessionRoutes = {
  "POST /rides": ({ state, account, body }) => {
    const request = createRideRequestSchema.parse(body);
    const { id, scooterId, startedAt, endedAt } = request;
    if (state.deletedRideIds.has(id)) return createErrorResponse("ride_deleted");
    if (state.rides.has(id)) return createResponse(state.rides.get(id));

    const owner = { ownerId: account.id, ownerHandle: account.profile?.handle };
    const ride = createTestRide({
      ...ZERO_METRICS,
      ...owner,
      id,
      scooterId,
      startedAt,
      endedAt,
      status: "uploading",
    });
    state.rides.set(id, ride);
    state.uploads.set(id, { request, pointsByIndex: new Map() });
    verifyIfComplete(state, id);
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
    verifyIfComplete(state, id);
    return createResponse({ receivedPointCount: upload.pointsByIndex.size });
  },

  "GET /rides": ({ state, account }) => {
    const rides = [...state.rides.values()].filter(({ ownerId }) => ownerId === account.id);
    return createResponse(createTestPage(rides.sort((a, b) => b.startedAt.localeCompare(a.startedAt))));
  },

  "GET /rides/:id": ({ state, id }) =>
    state.rides.has(id) ? createResponse(state.rides.get(id)) : createErrorResponse("not_found"),

  "GET /rides/:id/points": ({ state, id }) =>
    state.uploads.has(id) ? createResponse(findRidePoints(state, id)) : createErrorResponse("not_found"),

  "DELETE /rides/:id": ({ state, id }) => {
    state.rides.delete(id);
    state.uploads.delete(id);
    state.deletedRideIds.add(id);
    return createResponse("", 204);
  },
};
