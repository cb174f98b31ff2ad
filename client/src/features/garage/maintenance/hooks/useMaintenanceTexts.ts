import { isStandardKind, type MaintenanceInterval } from "@kickwatt/core/maintenance/defaultIntervals";
import type { MaintenanceStatus } from "@kickwatt/core/maintenance/maintenanceStatus";
import type { MaintenanceItem } from "@kickwatt/core/schemas/maintenance";
import { CENTS_PER_UNIT, type ServiceEntry } from "@kickwatt/core/schemas/serviceEntry";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { joinQuantity } from "../../../../format/quantities";
import { useFormatters } from "../../../../services/useFormatters";
import { useKilometreFormatters } from "../../hooks/useKilometreFormatters";

/** Names, intervals, statuses and costs in the rider's language and units. */
export function useMaintenanceTexts() {
  const { t, i18n } = useTranslation("maintenance");
  const { language } = i18n;
  const { units, formatNumber, formatDate } = useFormatters();
  const { convertKilometres, formatKilometres } = useKilometreFormatters();

  return useMemo(() => {
    const getKindName = (kind: string) => (isStandardKind(kind) ? t(`kinds.${kind}`) : kind);
    const formatWholeDistance = (distance: number) =>
      joinQuantity({ value: formatNumber(distance), unit: units });

    /** "Every 300 km", "Every 14 days" or both. */
    function formatInterval({ intervalKm, intervalDays }: MaintenanceInterval): string {
      const count = intervalDays ?? 0;
      if (intervalKm === null) return t("interval.days", { count });
      const distance = formatKilometres(intervalKm, 0);
      return intervalDays === null
        ? t("interval.distance", { distance })
        : t("interval.both", { distance, count });
    }

    /** "due in 3 days" or "12 km overdue". An item that is not due has at least 1 km or 1 mi left. */
    function formatRemaining({ isDue, remaining, remainingUnit }: MaintenanceStatus): string {
      if (remainingUnit === "days") {
        if (remaining === 0) return t("status.dueToday");
        return t(remaining > 0 ? "status.daysLeft" : "status.daysOverdue", { count: Math.abs(remaining) });
      }
      const distance = Math.round(convertKilometres(Math.abs(remaining)));
      if (!isDue) return t("status.distanceLeft", { distance: formatWholeDistance(Math.max(1, distance)) });
      if (distance === 0) return t("status.dueNow");
      return t("status.distanceOverdue", { distance: formatWholeDistance(distance) });
    }

    const formatCost = (costCents: number, currency: string) =>
      new Intl.NumberFormat(language, { style: "currency", currency }).format(costCents / CENTS_PER_UNIT);

    /** "2 Jun 2026", or with a cost "2 Jun 2026 · €24.90". */
    function formatEntrySummary({ date, costCents, currency }: ServiceEntry): string {
      if (costCents === null || currency === null) return formatDate(date);
      return `${formatDate(date)} · ${formatCost(costCents, currency)}`;
    }

    return {
      getKindName,
      getItemName: ({ name, kind }: MaintenanceItem) => name ?? getKindName(kind),
      formatInterval,
      formatRemaining,
      formatCost,
      formatEntrySummary,
    };
  }, [t, language, units, formatNumber, formatDate, convertKilometres, formatKilometres]);
}
