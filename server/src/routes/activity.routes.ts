import {
  activityFilterSchema,
  activityQuerySchema,
  markReadRequestSchema,
} from "@kickwatt/core/schemas/activity";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { getUnreadActivity, listActivity, markActivityRead } from "../services/activity.service";

export function addActivityRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/activity", async (request, response) => {
    const query = parseInput(activityQuerySchema, request.query);
    response.json(await listActivity(dependencies, getViewer(request), query));
  });

  router.get("/activity/unread", async (request, response) => {
    const filter = parseInput(activityFilterSchema, request.query);
    response.json(await getUnreadActivity(dependencies, getViewer(request), filter));
  });

  router.put("/activity/read", async (request, response) => {
    const { readUntil } = parseInput(markReadRequestSchema, request.body);
    await markActivityRead(dependencies, getViewer(request), readUntil);
    response.status(204).end();
  });
}
