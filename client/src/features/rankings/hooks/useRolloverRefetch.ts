import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useRider } from "../../../services/useRider";
import { leaderboardKeys } from "../api/leaderboards";
import { seasonKeys } from "../seasons/api/seasons";

/** The phone's clock can be ahead of the server's, so the first refetch may still return the old period. */
const ROLLOVER_RETRY_MS = 30 * SECOND_MS;

/** Refetches seasons and boards for as long as the screen is focused and shows a period that isOutdated. */
export function useRolloverRefetch(isOutdated: boolean): void {
  const { queryClient } = useRider();
  useFocusEffect(
    useCallback(() => {
      if (!isOutdated) return;
      const refetchRankings = () => {
        void queryClient.invalidateQueries({ queryKey: seasonKeys.all });
        void queryClient.invalidateQueries({ queryKey: leaderboardKeys.all });
      };
      refetchRankings();
      const timer = setInterval(refetchRankings, ROLLOVER_RETRY_MS);
      return () => clearInterval(timer);
    }, [isOutdated, queryClient]),
  );
}
