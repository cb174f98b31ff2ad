import type { ProFeature } from "@kickwatt/core/entitlement/proFeatures";
import { ApiError } from "../http/ApiError";
import type { Viewer } from "../repositories/session.repository";

export function requirePro(viewer: Viewer, feature: ProFeature): void {
  if (!viewer.isPro) {
    throw new ApiError("pro_required", `feature ${feature} requires an unexpired entitlement`);
  }
}
