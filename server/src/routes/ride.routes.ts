import { GPX_MIME_TYPE } from "@kickwatt/core/ride/gpx";
import { idParamsSchema, pageQuerySchema } from "@kickwatt/core/schemas/common";
import { createRideRequestSchema, pointBatchRequestSchema } from "@kickwatt/core/schemas/rideUpload";
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { deleteRide, getRide, getRideGpx, getRidePoints, listRides } from "../services/ride.service";
import { addPointBatch, createRide } from "../services/rideUpload.service";

export function createRideRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post("/rides", async (request, response) => {
    const viewer = getViewer(request);
    const ride = parseInput(createRideRequestSchema, request.body);
    const { isCreated } = await createRide(dependencies, viewer, ride);
    response.status(isCreated ? 201 : 200).json(await getRide(dependencies, viewer, ride.id));
  });

  router.post("/rides/:id/points", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const batch = parseInput(pointBatchRequestSchema, request.body);
    response.json(await addPointBatch(dependencies, getViewer(request), id, batch));
  });

  router.get("/rides", async (request, response) => {
    const viewer = getViewer(request);
    response.json(
      await listRides(dependencies, viewer, viewer.id, parseInput(pageQuerySchema, request.query)),
    );
  });

  router.get("/rides/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getRide(dependencies, getViewer(request), id));
  });

  router.get("/rides/:id/points", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getRidePoints(dependencies, getViewer(request), id));
  });

  router.get("/rides/:id/gpx", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const { fileName, content } = await getRideGpx(dependencies, getViewer(request), id);
    response.attachment(fileName).type(GPX_MIME_TYPE).send(content);
  });

  router.delete("/rides/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await deleteRide(dependencies, getViewer(request), id);
    response.status(204).end();
  });

  return router;
}
