import { GPX_MIME_TYPE } from "@kickwatt/core/ride/gpx";
import { pageQuerySchema } from "@kickwatt/core/schemas/common";
import {
  createRideRequestSchema,
  pointBatchRequestSchema,
  updateRideRequestSchema,
} from "@kickwatt/core/schemas/rideUpload";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseIdParam, parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { deleteRide, getRide, getRideGpx, getRidePoints, listRides } from "../services/ride.service";
import { editRide } from "../services/rideEdit.service";
import { addPointBatch, createRide } from "../services/rideUpload.service";

export function addRideRoutes(router: Router, dependencies: Dependencies): void {
  router.post("/rides", async (request, response) => {
    const viewer = getViewer(request);
    const ride = parseInput(createRideRequestSchema, request.body);
    const { isCreated } = await createRide(dependencies, viewer, ride);
    response.status(isCreated ? 201 : 200).json(await getRide(dependencies, viewer, ride.id));
  });

  router.post("/rides/:id/points", async (request, response) => {
    const batch = parseInput(pointBatchRequestSchema, request.body);
    response.json(await addPointBatch(dependencies, getViewer(request), parseIdParam(request), batch));
  });

  router.get("/rides", async (request, response) => {
    const viewer = getViewer(request);
    response.json(
      await listRides(dependencies, viewer, viewer.id, parseInput(pageQuerySchema, request.query)),
    );
  });

  router.get("/rides/:id", async (request, response) => {
    response.json(await getRide(dependencies, getViewer(request), parseIdParam(request)));
  });

  router.patch("/rides/:id", async (request, response) => {
    const viewer = getViewer(request);
    const rideId = parseIdParam(request);
    await editRide(dependencies, viewer, rideId, parseInput(updateRideRequestSchema, request.body));
    response.json(await getRide(dependencies, viewer, rideId));
  });

  router.get("/rides/:id/points", async (request, response) => {
    response.json(await getRidePoints(dependencies, getViewer(request), parseIdParam(request)));
  });

  router.get("/rides/:id/gpx", async (request, response) => {
    const { fileName, content } = await getRideGpx(dependencies, getViewer(request), parseIdParam(request));
    response.attachment(fileName).type(GPX_MIME_TYPE).send(content);
  });

  router.delete("/rides/:id", async (request, response) => {
    await deleteRide(dependencies, getViewer(request), parseIdParam(request));
    response.status(204).end();
  });
}
