import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useRider } from "../../../../services/useRider";
import { useRefetchOnFocus } from "../../../../hooks/useRefetchOnFocus";
import { leaderboardKeys } from "../../api/leaderboards";
import { seasonKeys, useCurrentSeason } from "../api/seasons";
import { computeSeasonStatus, hasSeasonChanged, type SeasonStatus } from "../core/countdown";

/** The phone's clock can be ahead of the server's, so the first refetch may still return the old season. */
const ROLLOVER_RETRY_MS = 30 * SECOND_MS;

/** Ticks only while the screen is focused: tabs stay mounted, also below a running ride. */
function useFocusedNowMs(): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useFocusEffect(
    useCallback(() => {
      setNowMs(Date.now());
      const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return nowMs;
}

/** Updates every second, and refetches seasons and boards at a rollover. status is undefined until it has loaded. */
export function useSeasonStatus(): { status: SeasonStatus | undefined; isPending: boolean } {
  const { queryClient } = useRider();
  const { data, isPending } = useCurrentSeason();
  const nowMs = useFocusedNowMs();
  const isOutdated = data !== undefined && hasSeasonChanged(data, nowMs);
  useRefetchOnFocus(seasonKeys.all);

  useFocusEffect(
    useCallback(() => {
      if (!isOutdated) return;
      const refetchSeason = () => {
        void queryClient.invalidateQueries({ queryKey: seasonKeys.all });
        void queryClient.invalidateQueries({ queryKey: leaderboardKeys.all });
      };
      refetchSeason();
      const timer = setInterval(refetchSeason, ROLLOVER_RETRY_MS);
      return () => clearInterval(timer);
    }, [isOutdated, queryClient]),
  );

  return { status: data && computeSeasonStatus(data, nowMs), isPending };
}
