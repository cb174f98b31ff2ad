import { pageQuerySchema } from "@kickwatt/core/schemas/common";
import {
  createServiceEntryRequestSchema,
  serviceEntryChangesSchema,
  serviceEntryRequestSchema,
} from "@kickwatt/core/schemas/serviceEntry";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseIdParam, parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import {
  createServiceEntry,
  deleteServiceEntry,
  getServiceLog,
  updateServiceEntry,
} from "../services/serviceEntry.service";

export function addServiceEntryRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/scooters/:id/service-entries", async (request, response) => {
    const pageQuery = parseInput(pageQuerySchema, request.query);
    response.json(await getServiceLog(dependencies, getViewer(request), parseIdParam(request), pageQuery));
  });

  router.post("/scooters/:id/service-entries", async (request, response) => {
    const entry = parseInput(createServiceEntryRequestSchema, request.body);
    response
      .status(201)
      .json(await createServiceEntry(dependencies, getViewer(request), parseIdParam(request), entry));
  });

  router.put("/service-entries/:id", async (request, response) => {
    const entry = parseInput(serviceEntryRequestSchema, request.body);
    response.json(await updateServiceEntry(dependencies, getViewer(request), parseIdParam(request), entry));
  });

  router.patch("/service-entries/:id", async (request, response) => {
    const changes = parseInput(serviceEntryChangesSchema, request.body);
    response.json(await updateServiceEntry(dependencies, getViewer(request), parseIdParam(request), changes));
  });

  router.delete("/service-entries/:id", async (request, response) => {
    await deleteServiceEntry(dependencies, getViewer(request), parseIdParam(request));
    response.status(204).end();
  });
}
