import { computeDistanceInRangeM } from "@kickwatt/core/ride/countedDistance";
import type { RidePart } from "@kickwatt/core/ride/rideParts";
import { overlapsAnyRange } from "@kickwatt/core/ride/timeRanges";
import type { RecordingAnalysis, TrackSection } from "@kickwatt/core/ride/types";
import { sum } from "d3-array";
import BusFront from "lucide-react-native/icons/bus-front";
import Footprints from "lucide-react-native/icons/footprints";
import Scooter from "lucide-react-native/icons/scooter";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Switch } from "react-native-paper";
import { Card } from "../../../../components/Card";
import { ListRow } from "../../../../components/ListRow";
import type { RideSummary } from "../../../../services/localRides/localRide";
import { useFormatters } from "../../../../services/useFormatters";
import { useTheme } from "../../../../theme/useTheme";
import {
  excludePart,
  includePart,
  isPartCounted,
  listExcludedRanges,
  subtractRanges,
  type RideSelection,
} from "../core/rideSelection";
import { useRideParts } from "../hooks/useRideParts";

const PART_ICONS = { ride: Scooter, transit: BusFront, walk: Footprints };

interface PartRowProps {
  part: RidePart;
  distanceM: number;
  isCounted: boolean;
  onChange: (isCounted: boolean) => void;
}

function PartRow({ part: { kind, movement, topSpeedKmh }, distanceM, isCounted, onChange }: PartRowProps) {
  const { t } = useTranslation("rides");
  const { colors } = useTheme();
  const { formatTime, formatShortDistanceLabel, formatSpeedLabel } = useFormatters();
  const Icon = PART_ICONS[kind];
  const title = formatShortDistanceLabel(distanceM);
  const timeLabel = `${formatTime(movement.startedAtMs)}–${formatTime(movement.endedAtMs)}`;
  const subtitle =
    kind === "transit"
      ? `${timeLabel} · ${t("edit.part.topSpeed", { speed: formatSpeedLabel(topSpeedKmh, 0) })}`
      : timeLabel;
  return (
    <ListRow
      leading={<Icon size={24} color={isCounted ? colors.primary : colors.onSurfaceVariant} />}
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          accessible
          accessibilityLabel={`${t(`edit.part.${kind}`)}, ${title}, ${subtitle}`}
          value={isCounted}
          onValueChange={onChange}
        />
      }
    />
  );
}

interface PartsCardProps {
  ride: RideSummary;
  analysis: RecordingAnalysis;
  /** The sections of the ride without any range. */
  wholeSections: TrackSection[];
  selection: RideSelection;
  onChange: (selection: RideSelection) => void;
}

/** A switch for each part of the recording. A ride of one counted part has nothing to switch. */
export const PartsCard = memo(function PartsCard({
  ride,
  analysis,
  wholeSections,
  selection,
  onChange,
}: PartsCardProps) {
  const parts = useRideParts(ride, analysis);
  const excludedRanges = listExcludedRanges(selection);
  if (parts.length <= 1 && parts.every((part) => isPartCounted(selection, part))) return null;

  /** A cropped part shows what remains of it. */
  function getDistanceM(part: RidePart): number {
    if (!isPartCounted(selection, part) || !overlapsAnyRange(part, excludedRanges)) return part.distanceM;
    return sum(subtractRanges([part], excludedRanges), (range) =>
      computeDistanceInRangeM(wholeSections, range),
    );
  }

  return (
    <Card className="py-2">
      {parts.map((part) => (
        <PartRow
          key={part.startedAtMs}
          part={part}
          distanceM={getDistanceM(part)}
          isCounted={isPartCounted(selection, part)}
          onChange={(isCounted) => onChange((isCounted ? includePart : excludePart)(selection, part))}
        />
      ))}
    </Card>
  );
});
