import type { Page } from "@kickwatt/core/schemas/common";
import type { Ride } from "@kickwatt/core/schemas/ride";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import { flattenPages } from "../../../api/paging";
import { isSameRideVersion, summarizeServerRide } from "../../../services/localRides/localRide";
import { rideKeys } from "./rideKeys";

type RidePages = InfiniteData<Page<Ride>>;

export function listCachedRides(queryClient: QueryClient): Ride[] {
  return flattenPages(queryClient.getQueryData<RidePages>(rideKeys.list));
}

export function findRideInCachedList(queryClient: QueryClient, rideId: string): Ride | undefined {
  return listCachedRides(queryClient).find(({ id }) => id === rideId);
}

function updateCachedList(queryClient: QueryClient, updateItems: (items: Ride[]) => Ride[]): void {
  queryClient.setQueryData<RidePages>(
    rideKeys.list,
    (data) =>
      data && { ...data, pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })) },
  );
}

/** Keeps a deleted ride out of the list until the next refetch has succeeded. */
export function removeRideFromCachedList(queryClient: QueryClient, rideId: string): void {
  updateCachedList(queryClient, (items) => items.filter(({ id }) => id !== rideId));
}

function isOutdated(cachedRide: Ride | undefined, ride: Ride): boolean {
  return (
    cachedRide !== undefined && !isSameRideVersion(summarizeServerRide(cachedRide), summarizeServerRide(ride))
  );
}

export function replaceRideInCachedList(queryClient: QueryClient, ride: Ride): void {
  if (!isOutdated(findRideInCachedList(queryClient, ride.id), ride)) return;
  updateCachedList(queryClient, (items) => items.map((item) => (item.id === ride.id ? ride : item)));
}

export function replaceCachedRide(queryClient: QueryClient, ride: Ride): void {
  const queryKey = rideKeys.detail(ride.id);
  if (isOutdated(queryClient.getQueryData(queryKey), ride)) queryClient.setQueryData(queryKey, ride);
}
