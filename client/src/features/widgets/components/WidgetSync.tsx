import { MINUTE_MS } from "@kickwatt/core/units/conversions";
import moment from "moment";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { flattenPages } from "../../../api/paging";
import { useServices } from "../../../services/useServices";
import { useFormatters } from "../../../services/useFormatters";
import { useNowMs } from "../../../hooks/useNowMs";
import { useOwnRides } from "../../rides/hooks/useOwnRides";

/** The distance of the rider's rides since weekStartMs. Pending rides count and rejected ones do not. */
function useWeekDistanceM(weekStartMs: number): number {
  const { rides, query } = useOwnRides();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const oldestLoadedRide = flattenPages(data).at(-1);
  const isWeekIncomplete =
    hasNextPage && oldestLoadedRide !== undefined && Date.parse(oldestLoadedRide.startedAt) >= weekStartMs;

  useEffect(() => {
    if (isWeekIncomplete && !isFetching && !isError) void fetchNextPage();
  }, [isWeekIncomplete, isFetching, isError, fetchNextPage]);

  return rides
    .filter((ride) => ride.startedAtMs >= weekStartMs && ride.status !== "rejected")
    .reduce((sum, ride) => sum + ride.metrics.distanceM, 0);
}

/** Keeps this week's distance on the home screen widget. */
export function WidgetSync() {
  const { t } = useTranslation("entryPoints");
  const { widgets, crashReporter } = useServices();
  const { formatDistanceLabel } = useFormatters();
  const weekStartMs = moment(useNowMs(MINUTE_MS)).startOf("isoWeek").valueOf();
  const distanceM = useWeekDistanceM(weekStartMs);

  useEffect(() => {
    widgets
      .updateContent({
        caption: t("widget.thisWeek"),
        headline: formatDistanceLabel(distanceM),
        startLabel: t("widget.start"),
        expiry: { timeMs: moment(weekStartMs).add(1, "week").valueOf(), headline: formatDistanceLabel(0) },
      })
      .catch(crashReporter.reportError);
  }, [widgets, crashReporter, t, formatDistanceLabel, distanceM, weekStartMs]);

  return null;
}
