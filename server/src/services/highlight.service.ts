import type { RideRank } from "@kickwatt/core/schemas/highlight";
import type { Dependencies } from "../composition/dependencies";
import { findReachedRank } from "../repositories/reachedRank.repository";
import type { Viewer } from "../repositories/session.repository";
import { requireOwnRide } from "./ride.service";

export async function getRideRank({ pool }: Dependencies, viewer: Viewer, rideId: string): Promise<RideRank> {
  await requireOwnRide(pool, viewer, rideId);
  return { reachedRank: await findReachedRank(pool, rideId) };
}
