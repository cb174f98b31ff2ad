import type { Ride } from "@kickwatt/core/schemas/ride";
import { isNonRetryableError } from "../../../api/ApiClient";
import type { RideSummary } from "../../../services/localRides/localRide";
import { useRider } from "../../../services/useRider";
import { useDeletedRideIds } from "../../upload/hooks/useDeletedRideIds";
import { useQueuedEdits } from "../../upload/hooks/useQueuedEdits";
import { useLocalRide } from "../api/localRides";
import { useServerRide } from "../api/rides";
import { hasServerVerdict } from "../core/rideHistory";
import { mergeRides } from "../core/rideSummary";

export interface OwnRide {
  /** Includes the edits that are still queued. */
  ride: RideSummary;
  /** Holds the weather, the volts and the hexagons. Null until the server has answered. */
  serverRide: Ride | null;
}

export type RideLookup =
  | { status: "loading" }
  | { status: "failed"; error: Error; retry: () => unknown }
  | { status: "notFound" }
  | { status: "otherRider"; ride: Ride }
  | ({ status: "own" } & OwnRide);

/** Finds a ride on this phone or on the server. */
export function useRideLookup(rideId: string): RideLookup {
  const { profileId } = useRider();
  const isDeleted = useDeletedRideIds().includes(rideId);
  const applyQueuedEdits = useQueuedEdits();
  const { data: localRide, isPending } = useLocalRide(rideId);
  // The upload queue follows a pending ride, and the server does not hold a refused one.
  const isOnServer = !isPending && !isDeleted && (!localRide || hasServerVerdict(localRide));
  const { data, error, refetch } = useServerRide(rideId, { isEnabled: isOnServer });

  const isMissingOnServer = isNonRetryableError(error);
  const serverRide = isMissingOnServer ? null : (data ?? null);
  if (isDeleted) return { status: "notFound" };
  if (serverRide && serverRide.ownerId !== profileId) return { status: "otherRider", ride: serverRide };
  if (isPending) return { status: "loading" };

  const [ride] = mergeRides(localRide ? [localRide] : [], serverRide ? [serverRide] : []);
  if (ride) return { status: "own", ride: applyQueuedEdits(ride), serverRide };
  if (isMissingOnServer) return { status: "notFound" };
  return error ? { status: "failed", error, retry: refetch } : { status: "loading" };
}
