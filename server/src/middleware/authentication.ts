import type { Request, RequestHandler } from "express";
import type { Dependencies } from "../composition/dependencies";
import { ApiError } from "../http/ApiError";
import type { Viewer } from "../repositories/session.repository";
import { authenticateSession } from "../services/session.service";

const viewersByRequest = new WeakMap<Request, Viewer>();

export function createSessionGuard(dependencies: Dependencies): RequestHandler {
  return async (request, _response, next) => {
    const sessionToken = /^Bearer (\S+)$/i.exec(request.get("Authorization") ?? "")?.[1];
    if (!sessionToken) throw new ApiError("unauthenticated", "Authorization header must hold a bearer token");
    viewersByRequest.set(request, await authenticateSession(dependencies, sessionToken));
    next();
  };
}

export function getViewer(request: Request): Viewer {
  const viewer = viewersByRequest.get(request);
  if (!viewer) throw new Error(`${request.path} is mounted before the session guard`);
  return viewer;
}

export const requireProfile: RequestHandler = (request, _response, next) => {
  if (!getViewer(request).hasProfile) {
    throw new ApiError("profile_required", "POST /profile must be called first");
  }
  next();
};
