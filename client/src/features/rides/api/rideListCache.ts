import type { Page } from "@kickwatt/core/schemas/common";
import type { Ride } from "@kickwatt/core/schemas/ride";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import { flattenPages } from "../../../api/paging";
import { rideKeys } from "./rideKeys";

type RidePages = InfiniteData<Page<Ride>>;

export function findRideInCachedList(queryClient: QueryClient, rideId: string): Ride | undefined {
  return flattenPages(queryClient.getQueryData<RidePages>(rideKeys.list)).find(({ id }) => id === rideId);
}

/** Keeps a deleted ride out of the list until the next refetch has succeeded. */
export function removeRideFromCachedList(queryClient: QueryClient, rideId: string): void {
  queryClient.setQueryData<RidePages>(
    rideKeys.list,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== rideId) })),
      },
  );
}
