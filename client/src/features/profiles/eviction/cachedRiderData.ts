import type { ActivityItem } from "@kickwatt/core/schemas/activity";
import type { Page } from "@kickwatt/core/schemas/common";
import type { Ride } from "@kickwatt/core/schemas/ride";
import type { RiderProfile } from "@kickwatt/core/schemas/rider";
import type { VoltGiverPage } from "@kickwatt/core/schemas/volt";
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";
import { flattenPages } from "../../../api/paging";
import { activityKeys } from "../../activity/api/activity";
import { feedKeys } from "../../feed/api/feed";
import { riderKeys } from "../../follows/api/riders";
import { rideKeys } from "../../rides/api/rideKeys";
import { listRidesOfGiverPage, voltKeys } from "../../volts/api/voltGivers";

export type CachedRide = Pick<Ride, "id" | "ownerId"> & Partial<Pick<Ride, "trimmedPolyline">>;
export type RidePages = InfiniteData<Page<Ride>>;

/** What one query holds that depends on a rider's visibility. */
interface RiderData {
  /** The rider whose profile details or ride list this is. */
  profileId?: string;
  rides: CachedRide[];
}

/** Every cached query that can hold another rider's rides or profile details. */
export function listCachedRiderData(queryClient: QueryClient): (RiderData & { queryKey: QueryKey })[] {
  function readQueries<Data>(
    keyPrefix: QueryKey,
    selectRiderData: (data: Data, queryKey: QueryKey) => RiderData,
  ) {
    return queryClient
      .getQueriesData<Data>({ queryKey: keyPrefix })
      .flatMap(([queryKey, data]) => (data ? [{ queryKey, ...selectRiderData(data, queryKey) }] : []));
  }

  return [
    ...readQueries<RidePages>(feedKeys.feed, (pages) => ({ rides: flattenPages(pages) })),
    ...readQueries<RidePages | Page<Ride>>(feedKeys.profileRides, (data, [, profileId]) => ({
      profileId: String(profileId),
      rides: "pages" in data ? flattenPages(data) : data.items,
    })),
    ...readQueries<Ride>(rideKeys.details, (ride) => ({ rides: [ride] })),
    ...readQueries<RiderProfile>(riderKeys.profiles, ({ id, profileDetails }) => ({
      profileId: profileDetails ? id : undefined,
      rides: [],
    })),
    ...readQueries<InfiniteData<Page<ActivityItem>>>(activityKeys.list, (pages) => ({
      rides: flattenPages(pages).flatMap((item) => (item.kind === "volts" && item.latestRide) || []),
    })),
    ...readQueries<InfiniteData<VoltGiverPage>>(voltKeys.allGivers, ({ pages }) => ({
      rides: pages.flatMap(listRidesOfGiverPage),
    })),
  ];
}
