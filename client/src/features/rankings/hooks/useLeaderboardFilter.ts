import {
  isProScope,
  leaderboardFilterSchema,
  type LeaderboardFilter,
} from "@kickwatt/core/schemas/leaderboard";
import { router, useLocalSearchParams } from "expo-router";
import { useIsPro } from "../../../services/pro/useIsPro";

const DEFAULT_FILTER = leaderboardFilterSchema.parse({});

/** The selected board. It is kept in the route's parameters, so that other screens can link to a board. */
export function useLeaderboardFilter(): [LeaderboardFilter, (changes: Partial<LeaderboardFilter>) => void] {
  const isPro = useIsPro();
  const filter = leaderboardFilterSchema.safeParse(useLocalSearchParams()).data ?? DEFAULT_FILTER;
  const scope = isProScope(filter.scope) && !isPro ? DEFAULT_FILTER.scope : filter.scope;
  return [{ ...filter, scope }, (changes) => router.setParams(changes)];
}
