import {
  isProScope,
  leaderboardFilterSchema,
  type LeaderboardFilter,
} from "@kickwatt/core/schemas/leaderboard";
import { router, useLocalSearchParams } from "expo-router";
import { useIsPro } from "../../../services/pro/useIsPro";
import { useOwnModels } from "./useOwnModels";

const DEFAULT_FILTER = leaderboardFilterSchema.parse({});

/** The selected board. It is kept in the route's parameters, so that other screens can link to a board. */
export function useLeaderboardFilter(): [LeaderboardFilter, (changes: Partial<LeaderboardFilter>) => void] {
  const isPro = useIsPro();
  const models = useOwnModels();
  const filter = leaderboardFilterSchema.safeParse(useLocalSearchParams()).data ?? DEFAULT_FILTER;
  const scope = isProScope(filter.scope) && !isPro ? DEFAULT_FILTER.scope : filter.scope;
  // The selected model's scooter may have been removed since.
  const model = models.find(({ id }) => id === filter.modelId) ?? models[0];
  const modelId = scope === "model" ? model?.id : undefined;
  return [{ ...filter, scope, modelId }, (changes) => router.setParams(changes)];
}
