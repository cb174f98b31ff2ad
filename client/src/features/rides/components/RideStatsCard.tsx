import type { RideMetrics } from "@kickwatt/core/schemas/ride";
import { HOUR_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { Figure } from "../../../components/Figure";
import { Stat } from "../../../components/Stat";
import {
  formatDuration,
  formatDurationQuantity,
  joinQuantity,
  type Quantity,
} from "../../../format/quantities";
import type { UploadStatus } from "../../../services/localRides/localRide";
import { useFormatters } from "../../../services/useFormatters";
import { UploadStatusChip } from "./UploadStatusChip";

/** Hours, minutes and seconds together are wider than a third of the card. */
function formatMovingTime(seconds: number): Quantity {
  return seconds * SECOND_MS < HOUR_MS ? { value: formatDuration(seconds) } : formatDurationQuantity(seconds);
}

interface RideStatsCardProps {
  metrics: RideMetrics;
  /** Only the owner sees it. */
  status?: UploadStatus;
}

/** children are the captions of the last line. */
export function RideStatsCard({ metrics, status, children }: PropsWithChildren<RideStatsCardProps>) {
  const { t } = useTranslation(["common", "rides"]);
  const { formatDistance, formatSpeed } = useFormatters();
  const distance = formatDistance(metrics.distanceM);

  return (
    <Card className="gap-2.5">
      <View className="-my-1.5 flex-row flex-wrap items-center justify-between gap-x-2">
        <View accessible aria-label={`${t("metrics.distance")}: ${joinQuantity(distance)}`}>
          <Figure size="hero" {...distance} />
        </View>
        {status && <UploadStatusChip status={status} />}
      </View>
      <View className="-mr-2 flex-row">
        <Stat
          className="flex-1"
          label={t("metrics.movingTime")}
          {...formatMovingTime(metrics.movingSeconds)}
        />
        <Stat className="flex-1" label={t("rides:averageSpeed")} {...formatSpeed(metrics.avgSpeedKmh)} />
        <Stat className="flex-1" label={t("metrics.topSpeed")} {...formatSpeed(metrics.topSpeedKmh)} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-1">{children}</View>
    </Card>
  );
}
