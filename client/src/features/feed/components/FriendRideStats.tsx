import type { Ride } from "@kickwatt/core/schemas/ride";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { Stat } from "../../../components/Stat";
import { formatDuration } from "../../../format/quantities";
import { useFormatters } from "../../../format/useFormatters";
import { WeatherStat } from "../../rides/components/WeatherStat";

export function FriendRideStats({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const { formatDistance, formatSpeed } = useFormatters();
  return (
    <Card className="flex-row flex-wrap gap-y-3">
      <Stat className="w-1/3" label={t("metrics.distance")} {...formatDistance(ride.distanceM)} />
      <Stat className="w-1/3" label={t("metrics.time")} value={formatDuration(ride.movingSeconds)} />
      <Stat className="w-1/3" label={t("metrics.topSpeed")} {...formatSpeed(ride.topSpeedKmh)} />
      <Stat className="w-1/3" label={t("metrics.averageSpeed")} {...formatSpeed(ride.avgSpeedKmh)} />
      <WeatherStat className="w-2/3" ride={ride} />
    </Card>
  );
}
