import { idParamsSchema } from "@kickwatt/core/schemas/common";
import { acceptFollowerRequestSchema, followListQuerySchema } from "@kickwatt/core/schemas/follow";
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import {
  acceptFollower,
  followRider,
  listFollows,
  removeFollower,
  unfollowRider,
} from "../services/follow.service";

export function createFollowRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get("/follows", async (request, response) => {
    const query = parseInput(followListQuerySchema, request.query);
    response.json(await listFollows(dependencies, getViewer(request), "outgoing", query));
  });

  router.put("/follows/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await followRider(dependencies, getViewer(request), id));
  });

  router.delete("/follows/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await unfollowRider(dependencies, getViewer(request), id);
    response.status(204).end();
  });

  router.get("/followers", async (request, response) => {
    const query = parseInput(followListQuerySchema, request.query);
    response.json(await listFollows(dependencies, getViewer(request), "incoming", query));
  });

  router.put("/followers/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const options = parseInput(acceptFollowerRequestSchema, request.body);
    response.json(await acceptFollower(dependencies, getViewer(request), id, options));
  });

  router.delete("/followers/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await removeFollower(dependencies, getViewer(request), id);
    response.status(204).end();
  });

  return router;
}
