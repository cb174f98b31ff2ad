import type { RideMetrics } from "@kickwatt/core/schemas/ride";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { Stat } from "../../../components/Stat";
import { formatDuration } from "../../../format/quantities";
import { useFormatters } from "../../../format/useFormatters";

export function RideStatsCard({ metrics }: { metrics: RideMetrics }) {
  const { t } = useTranslation();
  const { formatDistance, formatSpeed, formatElevation } = useFormatters();
  return (
    <Card className="flex-row flex-wrap gap-y-3">
      <Stat className="w-1/3" label={t("metrics.distance")} {...formatDistance(metrics.distanceM)} />
      <Stat className="w-1/3" label={t("metrics.movingTime")} value={formatDuration(metrics.movingSeconds)} />
      <Stat className="w-1/3" label={t("metrics.climb")} {...formatElevation(metrics.elevGainM)} />
      <Stat className="w-1/3" label={t("metrics.averageSpeed")} {...formatSpeed(metrics.avgSpeedKmh)} />
      <Stat className="w-1/3" label={t("metrics.topSpeed")} {...formatSpeed(metrics.topSpeedKmh)} />
    </Card>
  );
}
