import { MINUTE_MS } from "@kickwatt/core/units/conversions";
import moment from "moment";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../services/useServices";
import { useFormatters } from "../../../services/useFormatters";
import { useNowMs } from "../../../hooks/useNowMs";
import { useWeekDistances } from "../../rides/hooks/useWeekDistances";

/** Keeps this week's distance on the home screen widget. */
export function WidgetSync() {
  const { t } = useTranslation("entryPoints");
  const { widgets, crashReporter } = useServices();
  const { formatDistanceLabel } = useFormatters();
  const weekStartMs = moment(useNowMs(MINUTE_MS)).startOf("isoWeek").valueOf();
  const distanceM = useWeekDistances(weekStartMs).totalM;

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
