import {
  createProfileRequestSchema,
  handleAvailabilityQuerySchema,
  updateProfileRequestSchema,
} from "@kickwatt/core/schemas/profile";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import {
  checkHandleAvailability,
  createProfile,
  getOwnProfile,
  updateProfile,
} from "../services/profile.service";

export function addProfileRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/profile", async (request, response) => {
    response.json(await getOwnProfile(dependencies, getViewer(request)));
  });

  router.post("/profile", async (request, response) => {
    const profile = parseInput(createProfileRequestSchema, request.body);
    response.status(201).json(await createProfile(dependencies, getViewer(request), profile));
  });

  router.patch("/profile", async (request, response) => {
    const changes = parseInput(updateProfileRequestSchema, request.body);
    response.json(await updateProfile(dependencies, getViewer(request), changes));
  });

  router.get("/handle-availability", async (request, response) => {
    const { handle } = parseInput(handleAvailabilityQuerySchema, request.query);
    response.json(await checkHandleAvailability(dependencies, getViewer(request), handle));
  });
}
