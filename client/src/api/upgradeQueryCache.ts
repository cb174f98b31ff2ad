import { ridePageSchema, rideSchema } from "@kickwatt/core/schemas/ride";
import { scooterSchema } from "@kickwatt/core/schemas/scooter";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { z } from "zod";

/** Increase it when a cached response changes shape. A stored cache of another version is discarded unless upgraded. */
export const CACHE_VERSION = "2";

const scooterUpgrade = scooterSchema
  .omit({ maxSpeedKmh: true })
  .transform((scooter) => ({ ...scooter, maxSpeedKmh: scooter.model.ratedTopSpeedKmh }));

const maintenanceItemUpgrade = z.looseObject({}).transform((item) => ({ ...item, undoableEntryId: null }));

/** The queries of version 1 that are kept. keyPattern matches the stored query key, joined with slashes. */
const VERSION_1_UPGRADES = [
  { keyPattern: /^scooters$/, schema: z.array(scooterUpgrade) },
  { keyPattern: /^scooters\/.+\/maintenance$/, schema: z.array(maintenanceItemUpgrade) },
  { keyPattern: /^(rides|feed)$/, schema: z.looseObject({ pages: z.array(ridePageSchema) }) },
  { keyPattern: /^ride\//, schema: rideSchema },
  { keyPattern: /^(scooters\/|scooterModels$|seasons\/)/, schema: z.unknown() },
];

/** Converts a cache of version 1, so that the garage and the rides open offline after an update. Other queries are refetched. */
export function upgradeQueryCache(cache: PersistedClient): PersistedClient {
  if (cache.buster !== "1") return cache;
  const queries = cache.clientState.queries.flatMap((query) => {
    const upgrade = VERSION_1_UPGRADES.find(({ keyPattern }) => keyPattern.test(query.queryKey.join("/")));
    const data = upgrade?.schema.safeParse(query.state.data).data;
    return data === undefined ? [] : { ...query, state: { ...query.state, data } };
  });
  return { ...cache, buster: "2", clientState: { ...cache.clientState, queries } };
}
