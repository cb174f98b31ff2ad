import type { Ride } from "@kickwatt/core/schemas/ride";
import { matchQuery } from "@tanstack/react-query";
import { isSameRideVersion, summarizeServerRide } from "../../services/localRides/localRide";
import type { RiderServices } from "../../services/useRider";
import type { SharedServices } from "../../services/useServices";
import { listCachedRides, replaceCachedRide, replaceRideInCachedList } from "./api/rideCache";
import { localRideKeys, rideKeys } from "./api/rideKeys";

type Dependencies = Pick<SharedServices, "localRides" | "crashReporter"> &
  Pick<RiderServices, "profileId" | "queryClient">;

/**
 * Follows the edits of the rider's other phones. An own ride is stored in the cached list, in its own query and in
 * SQLite, and a response that updates one of them is copied to the others. Returns the function that stops it.
 */
export function startRideEditSync({
  localRides,
  crashReporter,
  profileId,
  queryClient,
}: Dependencies): () => void {
  async function updateLocalRides(serverRides: Ride[]): Promise<void> {
    const rides = serverRides.filter((ride) => ride.status !== "uploading").map(summarizeServerRide);
    if (rides.length === 0) return;
    const storedRides = await localRides.listRecentRides(
      profileId,
      Math.min(...rides.map((ride) => ride.startedAtMs)),
    );
    const storedRidesById = new Map(storedRides.map((ride) => [ride.id, ride]));
    const changedRides = rides.filter((ride) => {
      const storedRide = storedRidesById.get(ride.id);
      return storedRide && !isSameRideVersion(storedRide, ride);
    });
    for (const ride of changedRides) await localRides.updateRide(ride);
    if (changedRides.length > 0) await queryClient.invalidateQueries({ queryKey: localRideKeys.all });
  }

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success" || event.action.manual) return;
    if (matchQuery({ queryKey: rideKeys.list, exact: true }, event.query)) {
      const rides = listCachedRides(queryClient);
      for (const ride of rides) replaceCachedRide(queryClient, ride);
      updateLocalRides(rides).catch(crashReporter.reportError);
    } else if (matchQuery({ queryKey: rideKeys.details }, event.query)) {
      const ride = queryClient.getQueryData<Ride>(event.query.queryKey);
      if (ride?.ownerId !== profileId) return;
      replaceRideInCachedList(queryClient, ride);
      updateLocalRides([ride]).catch(crashReporter.reportError);
    }
  });
}
