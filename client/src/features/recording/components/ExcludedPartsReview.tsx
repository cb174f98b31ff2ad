import { simplifyPath } from "@kickwatt/core/geo/paths";
import { overlapsAnyRange, overlapsRange } from "@kickwatt/core/ride/timeRanges";
import type { ExcludedPart, RideResult, TimeRange } from "@kickwatt/core/ride/types";
import BusFront from "lucide-react-native/icons/bus-front";
import ScooterIcon from "lucide-react-native/icons/scooter";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { computeRegion } from "../../../components/map/projection";
import { SwitchRow } from "../../../components/SwitchRow";
import { useFormatters } from "../../../services/useFormatters";
import { useServices } from "../../../services/useServices";
import { useTheme } from "../../../theme/useTheme";

const PATH_TOLERANCE_M = 15;
const REGION_MARGIN_FACTOR = 1.3;

function PartsMap({ result: { sections, excludedParts } }: { result: RideResult }) {
  const { t } = useTranslation("recording", { keyPrefix: "finishSheet.review" });
  const { colors } = useTheme();
  const { MapView } = useServices();
  const { region, polylines, dashedLines } = useMemo(() => {
    const countedPaths = sections.map((section) => simplifyPath(section, PATH_TOLERANCE_M));
    const excludedPaths = excludedParts.map((part) => simplifyPath(part.path, PATH_TOLERANCE_M));
    return {
      region: computeRegion([...countedPaths.flat(), ...excludedPaths.flat()], REGION_MARGIN_FACTOR),
      polylines: countedPaths.map((coordinates, index) => ({
        id: `counted/${index}`,
        coordinates,
        colors: coordinates.map(() => colors.primary),
        strokeWidth: 4,
      })),
      dashedLines: excludedPaths.map((coordinates, index) => ({
        id: `excluded/${index}`,
        coordinates,
        color: colors.onSurfaceVariant,
        strokeWidth: 3,
      })),
    };
  }, [sections, excludedParts, colors]);

  return (
    region && (
      <View className="h-44 overflow-hidden rounded-control">
        <MapView
          accessibilityLabel={t("map")}
          initialRegion={region}
          polylines={polylines}
          dashedLines={dashedLines}
        />
      </View>
    )
  );
}

interface ExcludedPartsReviewProps {
  proposedParts: ExcludedPart[];
  /** With keptRanges applied. */
  result: RideResult;
  keptRanges: readonly TimeRange[];
  onChange: (keptRanges: TimeRange[]) => void;
}

/** A step of the Finish sheet: a switch for each part that looks like transit. */
export function ExcludedPartsReview({
  proposedParts,
  result,
  keptRanges,
  onChange,
}: ExcludedPartsReviewProps) {
  const { t } = useTranslation("recording", { keyPrefix: "finishSheet.review" });
  const { formatShortDistanceLabel, formatSpeedLabel, formatTime } = useFormatters();
  return (
    <>
      <PartsMap result={result} />
      <AppText color="onSurfaceVariant">{t("message")}</AppText>
      {proposedParts.map((part) => {
        const isKept = overlapsAnyRange(part, keptRanges);
        return (
          <SwitchRow
            key={part.startedAtMs}
            icon={isKept ? ScooterIcon : BusFront}
            title={formatShortDistanceLabel(part.distanceM)}
            subtitle={t("part", {
              start: formatTime(part.startedAtMs),
              end: formatTime(part.endedAtMs),
              speed: formatSpeedLabel(part.topSpeedKmh, 0),
            })}
            value={isKept}
            onChange={() =>
              onChange(
                isKept ? keptRanges.filter((range) => !overlapsRange(range, part)) : [...keptRanges, part],
              )
            }
          />
        );
      })}
    </>
  );
}
