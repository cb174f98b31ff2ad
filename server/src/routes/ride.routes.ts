import { createGunzip } from "node:zlib";
import { GPX_MIME_TYPE } from "@kickwatt/core/ride/gpx";
import { pageQuerySchema } from "@kickwatt/core/schemas/common";
import {
  createRideRequestSchema,
  pointBatchRequestSchema,
  editRideRequestSchema,
} from "@kickwatt/core/schemas/rideUpload";
import type { Response, Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseIdParam, parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { getRide, listRides } from "../services/ride.service";
import { deleteRide } from "../services/rideDeletion.service";
import { editRide } from "../services/rideEdit.service";
import { exportGzippedGpx, exportGzippedPoints } from "../services/rideExport.service";
import { addPointBatch, createRide } from "../services/rideUpload.service";

/** Streams the body, which can be 30 MB once decompressed. */
function sendDecompressed(response: Response, gzippedContent: Buffer): void {
  createGunzip().end(gzippedContent).pipe(response);
}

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
    await editRide(dependencies, viewer, rideId, parseInput(editRideRequestSchema, request.body));
    response.json(await getRide(dependencies, viewer, rideId));
  });

  router.get("/rides/:id/points", async (request, response) => {
    const content = await exportGzippedPoints(dependencies, getViewer(request), parseIdParam(request));
    sendDecompressed(response.type("json"), content);
  });

  router.get("/rides/:id/gpx", async (request, response) => {
    const { fileName, content } = await exportGzippedGpx(
      dependencies,
      getViewer(request),
      parseIdParam(request),
    );
    sendDecompressed(response.attachment(fileName).type(`${GPX_MIME_TYPE}; charset=utf-8`), content);
  });

  router.delete("/rides/:id", async (request, response) => {
    await deleteRide(dependencies, getViewer(request), parseIdParam(request));
    response.status(204).end();
  });
}
