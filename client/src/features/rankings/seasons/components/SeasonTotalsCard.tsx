import type { SeasonTotals } from "@kickwatt/core/schemas/season";
import { useTranslation } from "react-i18next";
import { Card } from "../../../../components/Card";
import { Stat } from "../../../../components/Stat";
import { useFormatters } from "../../../../services/useFormatters";

export function SeasonTotalsCard({ totals }: { totals: SeasonTotals }) {
  const { t } = useTranslation(["seasons", "common"]);
  const { formatNumber, formatDistance } = useFormatters();
  return (
    <Card className="flex-row flex-wrap gap-y-3">
      <Stat {...formatDistance(totals.distanceM)} label={t("common:metrics.distance")} className="w-1/2" />
      <Stat
        value={formatNumber(totals.riderCount)}
        label={t("recap.riders", { count: totals.riderCount })}
        className="w-1/2"
      />
      <Stat
        value={formatNumber(totals.rideCount)}
        label={t("recap.rides", { count: totals.rideCount })}
        className="w-1/2"
      />
      <Stat
        value={formatNumber(totals.cellCount)}
        label={t("recap.cells", { count: totals.cellCount })}
        className="w-1/2"
      />
    </Card>
  );
}
