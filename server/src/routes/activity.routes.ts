import { markReadRequestSchema } from "@kickwatt/core/schemas/activity";
import { pageQuerySchema } from "@kickwatt/core/schemas/common";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { getUnreadActivity, listActivity, markActivityRead } from "../services/activity.service";

export function addActivityRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/activity", async (request, response) => {
    const page = parseInput(pageQuerySchema, request.query);
    response.json(await listActivity(dependencies, getViewer(request), page));
  });

  router.get("/activity/unread", async (request, response) => {
    response.json(await getUnreadActivity(dependencies, getViewer(request)));
  });

  router.put("/activity/read", async (request, response) => {
    const { readUntil } = parseInput(markReadRequestSchema, request.body);
    await markActivityRead(dependencies, getViewer(request), readUntil);
    response.status(204).end();
  });
}
