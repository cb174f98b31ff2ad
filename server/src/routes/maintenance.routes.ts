import {
  createCustomItemRequestSchema,
  maintenanceItemChangesSchema,
  maintenanceItemRequestSchema,
} from "@kickwatt/core/schemas/maintenance";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseIdParam, parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import {
  createCustomItem,
  deleteCustomItem,
  listMaintenanceItems,
  markItemDone,
  updateMaintenanceItem,
} from "../services/maintenance.service";

export function addMaintenanceRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/scooters/:id/maintenance", async (request, response) => {
    response.json(await listMaintenanceItems(dependencies, getViewer(request), parseIdParam(request)));
  });

  router.post("/scooters/:id/maintenance", async (request, response) => {
    const item = parseInput(createCustomItemRequestSchema, request.body);
    response
      .status(201)
      .json(await createCustomItem(dependencies, getViewer(request), parseIdParam(request), item));
  });

  router.put("/maintenance-items/:id", async (request, response) => {
    const item = parseInput(maintenanceItemRequestSchema, request.body);
    response.json(await updateMaintenanceItem(dependencies, getViewer(request), parseIdParam(request), item));
  });

  router.patch("/maintenance-items/:id", async (request, response) => {
    const changes = parseInput(maintenanceItemChangesSchema, request.body);
    response.json(
      await updateMaintenanceItem(dependencies, getViewer(request), parseIdParam(request), changes),
    );
  });

  router.post("/maintenance-items/:id/done", async (request, response) => {
    response.json(await markItemDone(dependencies, getViewer(request), parseIdParam(request)));
  });

  router.delete("/maintenance-items/:id", async (request, response) => {
    await deleteCustomItem(dependencies, getViewer(request), parseIdParam(request));
    response.status(204).end();
  });
}
