import { DAY_MS, MINUTE_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, type DataTag, type Query, type QueryKey } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import { z } from "zod";
import { CACHE_VERSION, upgradeQueryCache } from "./upgradeQueryCache";

const CACHE_LIFETIME_MS = 14 * DAY_MS;
/** Android's AsyncStorage holds about 2 MB in one entry. */
const MAX_PERSISTED_PAGE_COUNT = 2;

/** Spread into the options of a query that stays out of AsyncStorage: a search, a ride track, a cell set. */
export const MEMORY_ONLY = { meta: { isMemoryOnly: true }, gcTime: MINUTE_MS };

export function createQueryClient(): QueryClient {
  // networkMode "always" makes an offline request fail at once, so that screens show cached data or the cause.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: false,
        staleTime: 15 * SECOND_MS,
        gcTime: CACHE_LIFETIME_MS,
      },
      mutations: { networkMode: "always" },
    },
  });
}

/** Calls listener with the data of queryKey after each later update of it. Returns the function that unsubscribes. */
export function subscribeToQueryData<Data>(
  queryClient: QueryClient,
  queryKey: DataTag<QueryKey, Data, Error>,
  listener: (data: Data) => void,
): () => void {
  let lastUpdateCount = queryClient.getQueryState(queryKey)?.dataUpdateCount;
  return queryClient.getQueryCache().subscribe(() => {
    const state = queryClient.getQueryState<Data>(queryKey);
    if (state?.dataUpdateCount === lastUpdateCount) return;
    lastUpdateCount = state?.dataUpdateCount;
    if (state?.data !== undefined) listener(state.data);
  });
}

function shouldPersistQuery(query: Query): boolean {
  const isRecent = Date.now() - query.state.dataUpdatedAt < CACHE_LIFETIME_MS;
  return query.state.data !== undefined && !query.meta?.isMemoryOnly && (isRecent || query.isActive());
}

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

function truncatePages(data: unknown): unknown {
  const pagedData = pagedDataSchema.safeParse(data).data;
  if (!pagedData) return data;
  return {
    pages: pagedData.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: pagedData.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Restores the cache from storageKey and keeps it stored there. The returned function stops that and deletes it. */
export async function persistQueryCache(
  queryClient: QueryClient,
  storageKey: string,
): Promise<() => Promise<void>> {
  let isDeleted = false;
  const persister = createAsyncStoragePersister({
    key: storageKey,
    deserialize: (json) => upgradeQueryCache(JSON.parse(json)),
    // The persister throttles its writes, so one can still be scheduled when the cache is deleted.
    storage: {
      ...AsyncStorage,
      setItem: (key, value) => (isDeleted ? undefined : AsyncStorage.setItem(key, value)),
    },
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery, serializeData: truncatePages },
  });
  // The library deletes a cache that it cannot read. The app then starts with an empty one.
  await Promise.allSettled([restoration]);

  return async () => {
    isDeleted = true;
    unsubscribe();
    queryClient.clear();
    await persister.removeClient();
  };
}
