import { useRefetchOnFocus } from "../../../../hooks/useRefetchOnFocus";
import { useFocusedNowMs } from "../../hooks/useFocusedNowMs";
import { useRolloverRefetch } from "../../hooks/useRolloverRefetch";
import { seasonKeys, useCurrentSeason } from "../api/seasons";
import { computeSeasonStatus, hasSeasonChanged, type SeasonStatus } from "../core/countdown";

/** Updates every second, and refetches seasons and boards at a rollover. status is undefined until it has loaded. */
export function useSeasonStatus(): { status: SeasonStatus | undefined; isPending: boolean } {
  const { data, isPending } = useCurrentSeason();
  const nowMs = useFocusedNowMs();
  useRefetchOnFocus(seasonKeys.all);
  useRolloverRefetch(data !== undefined && hasSeasonChanged(data, nowMs));
  return { status: data && computeSeasonStatus(data, nowMs), isPending };
}
