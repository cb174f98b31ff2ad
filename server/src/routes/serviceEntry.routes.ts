import { idParamsSchema, pageQuerySchema } from "@kickwatt/core/schemas/common";
import {
  createServiceEntryRequestSchema,
  serviceEntryRequestSchema,
} from "@kickwatt/core/schemas/serviceEntry";
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import {
  createServiceEntry,
  deleteServiceEntry,
  getServiceLog,
  updateServiceEntry,
} from "../services/serviceEntry.service";

export function createServiceEntryRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get("/scooters/:id/service-entries", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const pageQuery = parseInput(pageQuerySchema, request.query);
    response.json(await getServiceLog(dependencies, getViewer(request), id, pageQuery));
  });

  router.post("/scooters/:id/service-entries", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const entry = parseInput(createServiceEntryRequestSchema, request.body);
    response.status(201).json(await createServiceEntry(dependencies, getViewer(request), id, entry));
  });

  router.put("/service-entries/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const entry = parseInput(serviceEntryRequestSchema, request.body);
    response.json(await updateServiceEntry(dependencies, getViewer(request), id, entry));
  });

  router.delete("/service-entries/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await deleteServiceEntry(dependencies, getViewer(request), id);
    response.status(204).end();
  });

  return router;
}
