import type { RidePart } from "@kickwatt/core/ride/rideParts";
import type { RecordingAnalysis, TrackSection } from "@kickwatt/core/ride/types";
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
import { cropPart, excludePart, includePart, isPartCounted, type RideSelection } from "../core/rideSelection";
import { useRideParts } from "../hooks/useRideParts";

const PART_ICONS = { ride: Scooter, transit: BusFront, walk: Footprints };

interface PartRowProps {
  part: RidePart;
  isCounted: boolean;
  onChange: (isCounted: boolean) => void;
}

function PartRow({ part: { kind, movement, distanceM, topSpeedKmh }, isCounted, onChange }: PartRowProps) {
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
  if (parts.length <= 1 && parts.every((part) => isPartCounted(selection, part))) return null;

  return (
    <Card className="py-2">
      {parts.map((part) => (
        <PartRow
          key={part.startedAtMs}
          part={cropPart(selection, part, wholeSections)}
          isCounted={isPartCounted(selection, part)}
          onChange={(isCounted) => onChange((isCounted ? includePart : excludePart)(selection, part))}
        />
      ))}
    </Card>
  );
});
