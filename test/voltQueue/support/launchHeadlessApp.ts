import { ApiClient } from "@kickwatt/client/src/api/ApiClient";
import { CURSOR_PAGING, flattenPages } from "@kickwatt/client/src/api/paging";
import { deriveRideVolts } from "@kickwatt/client/src/features/volts/core/voltState";
import { VoltQueue } from "@kickwatt/client/src/features/volts/VoltQueue";
import { createPageSchema } from "@kickwatt/core/schemas/common";
import { rideVoltsSchema, voltStateSchema, type VoltState } from "@kickwatt/core/schemas/volt";
import {
  dehydrate,
  hydrate,
  InfiniteQueryObserver,
  QueryClient,
  QueryObserver,
  type DehydratedState,
} from "@tanstack/react-query";
import type { ManualVoltServer } from "./ManualVoltServer";

/** The volt queue and the queries around it, without components. */
export async function launchHeadlessApp(server: ManualVoltServer, savedQueryCache?: DehydratedState) {
  const api = new ApiClient(server);
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  if (savedQueryCache) hydrate(queryClient, savedQueryCache);
  const reportedErrors: unknown[] = [];
  const crashReporter = { reportError: (error: unknown) => void reportedErrors.push(error) };
  const queue = await VoltQueue.startQueue({
    profileId: "rider",
    api,
    queryClient,
    crashReporter,
    affectedQueryKeys: [],
  });
  const feed = new InfiniteQueryObserver(queryClient, {
    queryKey: ["feed"],
    queryFn: ({ pageParam }) =>
      queue.snapshots.recordRequest(
        () =>
          api.sendRequest(createPageSchema(rideVoltsSchema), {
            method: "GET",
            path: "/feed",
            query: { cursor: pageParam },
          }),
        (page) => page.items,
      ),
    ...CURSOR_PAGING,
  });

  return {
    reportedErrors,
    stopQueue: () => queue.stopQueue(),
    saveQueryCache: () => dehydrate(queryClient),
    giveVolt: (rideId: string) => queue.enqueueIntent(rideId, { hasVolted: true, ownerHandle: "mara" }),
    takeBackVolt: (rideId: string) => queue.enqueueIntent(rideId, { hasVolted: false, ownerHandle: "mara" }),
    refetchFeed: () => void feed.refetch(),
    fetchNextFeedPage: () => void feed.fetchNextPage(),
    refetchRide(rideId: string) {
      const queryFn = () =>
        queue.snapshots.recordRequest(
          () => api.sendRequest(rideVoltsSchema, { method: "GET", path: `/rides/${rideId}` }),
          (ride) => [ride],
        );
      void new QueryObserver(queryClient, { queryKey: ["ride", rideId], queryFn }).refetch();
    },
    /** What a screen displays, for each cached copy of the ride. */
    getDisplayedStates(rideId: string): VoltState[] {
      const storedVolts = {
        snapshot: queue.snapshots.store.getState().snapshotsByRideId[rideId],
        intent: queue.store.getState().intentsByRideId[rideId],
      };
      return [...flattenPages(queryClient.getQueryData(["feed"])), queryClient.getQueryData(["ride", rideId])]
        .filter((ride) => ride?.id === rideId)
        .map((ride) => voltStateSchema.parse(deriveRideVolts(ride, storedVolts)));
    },
  };
}
