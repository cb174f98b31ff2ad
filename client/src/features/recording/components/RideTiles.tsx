import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Stat } from "../../../components/Stat";
import { useServices } from "../../../services/useServices";
import { formatDuration, type Quantity } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import type { LiveRide } from "../core/liveRide";
import type { RideTileKind } from "../../../services/settings/rideTiles";
import { useLiveRide } from "../hooks/useLiveRide";
import { useTileLabel } from "../hooks/useRideTiles";

function RideTile({ kind, isCompact }: { kind: RideTileKind; isCompact: boolean }) {
  const { getNowMs } = useServices();
  const getLabel = useTileLabel();
  const { formatDistance, formatSpeed, formatElevation, formatTime } = useFormatters();
  const formatters: Record<RideTileKind, (ride: LiveRide) => Quantity> = {
    distance: (ride) => formatDistance(ride.distanceM, 2),
    elapsedTime: (ride) => ({ value: formatDuration(ride.elapsedSeconds) }),
    averageSpeed: (ride) => formatSpeed(ride.avgSpeedKmh),
    topSpeed: (ride) => formatSpeed(ride.topSpeedKmh),
    movingTime: (ride) => ({ value: formatDuration(ride.movingSeconds) }),
    climb: (ride) => formatElevation(ride.elevGainM),
    clock: () => ({ value: formatTime(getNowMs()) }),
  };
  const quantity = useLiveRide(useShallow(formatters[kind]));
  return (
    <View
      className={`grow basis-2/5 rounded-card border border-outline bg-surface px-4 ${isCompact ? "pb-2 pt-1" : "py-3"}`}
    >
      {quantity && <Stat size="large" label={getLabel(kind)} {...quantity} />}
    </View>
  );
}

export function RideTiles({ kinds, isCompact }: { kinds: RideTileKind[]; isCompact: boolean }) {
  return (
    <View className={`flex-row flex-wrap ${isCompact ? "gap-2" : "gap-3"}`}>
      {kinds.map((kind) => (
        <RideTile key={kind} kind={kind} isCompact={isCompact} />
      ))}
    </View>
  );
}
