import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { Stat } from "../../../components/Stat";
import { formatDuration, type Quantity } from "../../../format/quantities";
import { useFormatters } from "../../../format/useFormatters";
import type { LiveRide } from "../core/liveRide";
import type { RideTileKind } from "../core/rideTiles";
import { useLiveRide } from "../hooks/useLiveRide";

export function RideTile({ kind }: { kind: RideTileKind }) {
  const { t } = useTranslation();
  const { formatDistance, formatSpeed } = useFormatters();
  const formatters: Record<RideTileKind, (ride: LiveRide) => Quantity> = {
    distance: (ride) => formatDistance(ride.distanceM, 2),
    elapsedTime: (ride) => ({ value: formatDuration(ride.elapsedSeconds) }),
    averageSpeed: (ride) => formatSpeed(ride.avgSpeedKmh),
    topSpeed: (ride) => formatSpeed(ride.topSpeedKmh),
  };
  const value = useLiveRide((ride) => formatters[kind](ride).value);
  const unit = useLiveRide((ride) => formatters[kind](ride).unit);
  return (
    <Card className="grow basis-2/5">
      <Stat size="large" label={t(`metrics.${kind}`)} value={value ?? ""} unit={unit ?? undefined} />
    </Card>
  );
}
