import { accessCheckSchema, MAX_ACCESS_CHECK_ID_COUNT } from "@kickwatt/core/schemas/accessCheck";
import { riderProfileSchema } from "@kickwatt/core/schemas/rider";
import { matchQuery, type Query, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { hasErrorCode, type ApiClient } from "../../../api/ApiClient";
import { reportUnexpectedError, subscribeToRetryTriggers } from "../../../api/backgroundRequests";
import type { CrashReporter } from "../../../ports/CrashReporter";
import { achievementKeys } from "../../achievements/api/achievements";
import { feedKeys } from "../../feed/api/feed";
import { riderKeys } from "../../follows/api/riders";
import { rideKeys } from "../../rides/api/rideKeys";
import { voltKeys } from "../../volts/api/voltGivers";
import type { VoltSnapshotCache } from "../../volts/VoltSnapshotCache";
import { listCachedRiderData, type CachedRide, type RidePages } from "./cachedRiderData";

/** Merges the triggers of one refresh into one check. */
const CHECK_DELAY_MS = 250;

interface EvictorDependencies {
  profileId: string;
  api: ApiClient;
  queryClient: QueryClient;
  voltSnapshots: VoltSnapshotCache;
  crashReporter: CrashReporter;
}

function hasKeyPrefix(query: Query, ...keyPrefixes: QueryKey[]): boolean {
  return keyPrefixes.some((queryKey) => matchQuery({ queryKey }, query));
}

/**
 * Deletes what the phone has cached of other riders once the server refuses it, so that it cannot be opened offline.
 * A refused profile or ride is evicted at once. Screens that are not open send no request, so all cached ids are also
 * checked at launch, on reconnect and foreground, and after a mutation or a refresh of the feed or a profile.
 */
export class RiderCacheEvictor {
  private readonly unsubscribeFunctions: (() => void)[];
  private checkTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: EvictorDependencies) {
    const { queryClient } = dependencies;
    this.unsubscribeFunctions = [
      subscribeToRetryTriggers(() => this.scheduleCheck()),
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type === "updated" && event.action.type === "success") this.scheduleCheck();
      }),
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== "updated") return;
        const { action, query } = event;
        if (action.type === "success" && !action.manual) this.handleResponse(query);
        if (action.type === "error" && hasErrorCode(action.error, "not_found")) this.handleRefusal(query);
      }),
    ];
    this.startCheck();
  }

  stopEvicting(): void {
    clearTimeout(this.checkTimer);
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
  }

  private handleResponse(query: Query): void {
    if (hasKeyPrefix(query, riderKeys.profiles)) {
      const { id, profileDetails } = riderProfileSchema.parse(query.state.data);
      if (!profileDetails) this.evictData([id], []);
    }
    if (hasKeyPrefix(query, riderKeys.profiles, feedKeys.feed)) this.scheduleCheck();
  }

  private handleRefusal(query: Query): void {
    const id = String(query.queryKey[1]);
    if (hasKeyPrefix(query, feedKeys.profileRides)) this.evictData([id], []);
    if (hasKeyPrefix(query, rideKeys.details)) this.evictData([], [id]);
    if (hasKeyPrefix(query, rideKeys.details, riderKeys.profiles, voltKeys.all)) this.scheduleCheck();
  }

  private scheduleCheck(): void {
    this.checkTimer ??= setTimeout(() => this.startCheck(), CHECK_DELAY_MS);
  }

  private startCheck(): void {
    this.checkTimer = undefined;
    this.checkAccess().catch((error: unknown) =>
      reportUnexpectedError(this.dependencies.crashReporter, error),
    );
  }

  private async checkAccess(): Promise<void> {
    const { api, queryClient, profileId: ownId } = this.dependencies;
    const cachedData = listCachedRiderData(queryClient);
    const rides = cachedData.flatMap((data) => data.rides).filter((ride) => ride.ownerId !== ownId);
    const rideIds = [...new Set(rides.map((ride) => ride.id))];
    const profileIds = [...new Set(cachedData.flatMap((data) => data.profileId ?? []))].filter(
      (id) => id !== ownId,
    );

    while (profileIds.length > 0 || rideIds.length > 0) {
      const body = {
        profileIds: profileIds.splice(0, MAX_ACCESS_CHECK_ID_COUNT),
        rideIds: rideIds.splice(0, MAX_ACCESS_CHECK_ID_COUNT),
      };
      const check = await api.sendRequest(accessCheckSchema, {
        method: "POST",
        path: "/access-checks",
        body,
      });
      // A public rider whose follow has ended: the figures are still visible, and the routes are not.
      const routeOwnerIds = rides
        .filter((ride) => ride.trimmedPolyline && check.hiddenRouteRideIds.includes(ride.id))
        .map((ride) => ride.ownerId);
      this.evictData([...check.refusedProfileIds, ...new Set(routeOwnerIds)], check.refusedRideIds);
    }
  }

  /** Deletes everything of the riders in profileIds, and the rides in rideIds. Own rides are kept. */
  private evictData(profileIds: string[], rideIds: string[]): void {
    const { queryClient, voltSnapshots, profileId: ownId } = this.dependencies;
    const isRefused = ({ id, ownerId }: CachedRide) =>
      ownerId !== ownId && (profileIds.includes(ownerId) || rideIds.includes(id));

    for (const { queryKey, profileId, rides } of listCachedRiderData(queryClient)) {
      const refusedRideIds = rides.filter(isRefused).map((ride) => ride.id);
      if (refusedRideIds.length === 0 && !(profileId && profileIds.includes(profileId))) continue;
      voltSnapshots.deleteSnapshots(refusedRideIds);
      if (queryKey[0] === feedKeys.feed[0]) this.removeFeedRides(refusedRideIds);
      else this.clearQuery(queryKey);
    }
    for (const profileId of profileIds) this.clearQuery(achievementKeys.badges(profileId));
  }

  /** The other riders' cards stay, also offline. updatedAt is kept, so that the feed does not count as refreshed. */
  private removeFeedRides(rideIds: string[]): void {
    const { queryClient } = this.dependencies;
    queryClient.setQueryData<RidePages>(
      feedKeys.feed,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            items: page.items.filter(({ id }) => !rideIds.includes(id)),
          })),
        },
      { updatedAt: queryClient.getQueryState(feedKeys.feed)?.dataUpdatedAt },
    );
  }

  /** A failed query keeps its error. Any other is fetched again if it is on screen. */
  private clearQuery(queryKey: QueryKey): void {
    const { queryClient } = this.dependencies;
    const query = queryClient.getQueryCache().find({ queryKey });
    if (query?.state.data === undefined) return;
    if (query.state.status === "error") query.setState({ data: undefined });
    else void queryClient.resetQueries({ queryKey, exact: true });
  }
}
