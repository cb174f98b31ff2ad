import { idParamsSchema } from "@kickwatt/core/schemas/common";
import {
  createCustomItemRequestSchema,
  maintenanceItemRequestSchema,
} from "@kickwatt/core/schemas/maintenance";
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import {
  createCustomItem,
  deleteCustomItem,
  listMaintenanceItems,
  markItemDone,
  updateMaintenanceItem,
} from "../services/maintenance.service";

export function createMaintenanceRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get("/scooters/:id/maintenance", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await listMaintenanceItems(dependencies, getViewer(request), id));
  });

  router.post("/scooters/:id/maintenance", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const item = parseInput(createCustomItemRequestSchema, request.body);
    response.status(201).json(await createCustomItem(dependencies, getViewer(request), id, item));
  });

  router.put("/maintenance-items/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const item = parseInput(maintenanceItemRequestSchema, request.body);
    response.json(await updateMaintenanceItem(dependencies, getViewer(request), id, item));
  });

  router.post("/maintenance-items/:id/done", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await markItemDone(dependencies, getViewer(request), id));
  });

  router.delete("/maintenance-items/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await deleteCustomItem(dependencies, getViewer(request), id);
    response.status(204).end();
  });

  return router;
}
