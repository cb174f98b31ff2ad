import type { RideMetrics } from "@kickwatt/core/schemas/ride";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Card } from "../../../components/Card";
import { Stat } from "../../../components/Stat";
import { formatDuration } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";

/** On a narrower screen, or with larger text, the card has two columns. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 340;

interface RideStatsCardProps {
  metrics: RideMetrics;
  /** Without altitude the climb is unknown, not 0. */
  hasAltitude?: boolean;
}

/** children fill the sixth cell. */
export function RideStatsCard({
  metrics,
  hasAltitude = true,
  children,
}: PropsWithChildren<RideStatsCardProps>) {
  const { t } = useTranslation(["common", "rides"]);
  const { formatDistance, formatSpeed, formatElevation } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const cellClasses = width / fontScale >= MIN_WIDTH_FOR_THREE_COLUMNS ? "w-1/3" : "w-1/2";
  const climb = hasAltitude ? formatElevation(metrics.elevGainM) : { value: "–" };

  return (
    <Card className="flex-row flex-wrap gap-y-2 pr-2">
      <Stat className={cellClasses} label={t("metrics.distance")} {...formatDistance(metrics.distanceM)} />
      <Stat
        className={cellClasses}
        label={t("metrics.movingTime")}
        value={formatDuration(metrics.movingSeconds)}
      />
      <Stat className={cellClasses} label={t("metrics.climb")} {...climb} />
      <Stat className={cellClasses} label={t("rides:averageSpeed")} {...formatSpeed(metrics.avgSpeedKmh)} />
      <Stat className={cellClasses} label={t("metrics.topSpeed")} {...formatSpeed(metrics.topSpeedKmh)} />
      <View className={cellClasses}>{children}</View>
    </Card>
  );
}
