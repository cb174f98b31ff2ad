import { acceptFollowerRequestSchema, followListQuerySchema } from "@kickwatt/core/schemas/follow";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseIdParam, parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import {
  acceptFollower,
  declineRequest,
  followRider,
  listFollows,
  removeFollower,
  unfollowRider,
} from "../services/follow.service";

export function addFollowRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/follows", async (request, response) => {
    const query = parseInput(followListQuerySchema, request.query);
    response.json(await listFollows(dependencies, getViewer(request), "outgoing", query));
  });

  router.put("/follows/:id", async (request, response) => {
    response.json(await followRider(dependencies, getViewer(request), parseIdParam(request)));
  });

  router.delete("/follows/:id", async (request, response) => {
    await unfollowRider(dependencies, getViewer(request), parseIdParam(request));
    response.status(204).end();
  });

  router.get("/followers", async (request, response) => {
    const query = parseInput(followListQuerySchema, request.query);
    response.json(await listFollows(dependencies, getViewer(request), "incoming", query));
  });

  router.put("/followers/:id", async (request, response) => {
    const options = parseInput(acceptFollowerRequestSchema, request.body);
    response.json(await acceptFollower(dependencies, getViewer(request), parseIdParam(request), options));
  });

  router.delete("/follow-requests/:id", async (request, response) => {
    response.json(await declineRequest(dependencies, getViewer(request), parseIdParam(request)));
  });

  router.delete("/followers/:id", async (request, response) => {
    await removeFollower(dependencies, getViewer(request), parseIdParam(request));
    response.status(204).end();
  });
}
