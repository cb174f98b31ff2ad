import { createScooterRequestSchema, updateScooterRequestSchema } from "@kickwatt/core/schemas/scooter";
import { createTestPage, createTestScooter, MAX_G30, XIAOMI_PRO_2 } from "./fixtures";
import { createErrorResponse, createResponse, type SessionRoutes } from "./state";

const SCOOTER_MODELS = [MAX_G30, XIAOMI_PRO_2];

export const SCOOTER_ROUTES: SessionRoutes = {
  "GET /scooter-models": () => createResponse(createTestPage(SCOOTER_MODELS)),
  "GET /scooters": ({ state, account }) =>
    createResponse({
      ...createTestPage(state.scooters.filter(({ ownerId }) => ownerId === account.id)),
      removedIds: [],
    }),

  "POST /scooters": ({ state, account, body }) => {
    const request = createScooterRequestSchema.parse(body);
    const existingScooter = state.scooters.find(({ id }) => id === request.id);
    if (existingScooter?.ownerId === account.id) {
      return createResponse(Object.assign(existingScooter, request), 201);
    }
    const hasScooter = state.scooters.some(({ ownerId }) => ownerId === account.id);
    if (hasScooter && !account.profile?.isPro) return createErrorResponse("pro_required");
    if (existingScooter) return createErrorResponse("id_conflict");
    const scooter = createTestScooter({
      ...request,
      ownerId: account.id,
      model: SCOOTER_MODELS.find(({ id }) => id === request.modelId),
    });
    state.scooters.push(scooter);
    return createResponse(scooter, 201);
  },

  "PATCH /scooters/:id": ({ state, account, id, body }) => {
    const changes = updateScooterRequestSchema.parse(body);
    const scooter = state.scooters.find((candidate) => candidate.id === id);
    if (scooter?.ownerId !== account.id) return createErrorResponse("not_found");
    if (!scooter.active) return createErrorResponse("pro_required");
    const model = SCOOTER_MODELS.find((candidate) => candidate.id === changes.modelId) ?? scooter.model;
    const raisedSpeedKmh = changes.maxSpeedKmh ?? (model.id === scooter.modelId ? scooter.maxSpeedKmh : 0);
    const maxSpeedKmh = Math.max(model.ratedTopSpeedKmh, raisedSpeedKmh);
    return createResponse(Object.assign(scooter, changes, { model, maxSpeedKmh }));
  },
};
