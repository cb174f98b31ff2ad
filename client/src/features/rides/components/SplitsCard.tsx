import type { Split } from "@kickwatt/core/schemas/ride";
import { METRES_PER_UNIT } from "@kickwatt/core/units/conversions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { formatDuration, SPEED_UNITS } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import type { RideTrack } from "../api/rideTrack";
import { BarTable, type BarTableRow } from "./charts/BarTable";
import { ReportCard } from "./ReportCard";

/** A table with more rows than MAX_ROW_COUNT starts collapsed to COLLAPSED_ROW_COUNT. */
const MAX_ROW_COUNT = 15;
const COLLAPSED_ROW_COUNT = 10;
/** A partial split shorter than this fraction of a unit is never marked as the fastest. */
const MIN_RANKED_FRACTION = 0.5;
/** Keeps the label of a partial split from rounding up to a whole unit. */
const MAX_PARTIAL_FRACTION = 0.99;
const MIN_EXPLAINED_DIFFERENCE_M = 100;

function isCompleteSplit({ distanceM, unit }: Split): boolean {
  return distanceM >= METRES_PER_UNIT[unit];
}

/** Shows the splits that are in the rider's units. */
export function SplitsCard({ track: { splits, metrics, measuredDistanceM } }: { track: RideTrack }) {
  const { t } = useTranslation(["rides", "common"]);
  const { units, formatDistanceLabel, formatShortDistanceLabel, formatSpeed } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const unitSplits = splits.filter((split) => split.unit === units);
  if (unitSplits.length === 0) return null;

  const rankedSplits = unitSplits
    .filter((split) => split.distanceM >= METRES_PER_UNIT[units] * MIN_RANKED_FRACTION)
    .sort((a, b) => b.avgSpeedKmh - a.avgSpeedKmh);
  const fastestSplit = rankedSplits.length > 1 ? rankedSplits[0] : undefined;

  function formatPartialDistance({ distanceM }: Split): string {
    return formatShortDistanceLabel(Math.min(distanceM, METRES_PER_UNIT[units] * MAX_PARTIAL_FRACTION));
  }

  function formatFastestLabel(split: Split): string {
    return isCompleteSplit(split)
      ? t("splits.fastest", { unit: units, number: split.index + 1 })
      : t("splits.fastestPartial", { distance: formatPartialDistance(split) });
  }

  function createRow(split: Split): BarTableRow {
    const number = split.index + 1;
    const distance = formatPartialDistance(split);
    const labels = isCompleteSplit(split)
      ? { label: String(number), accessibilityLabel: t(`splits.name.${units}`, { number }) }
      : {
          label: `+${distance}`,
          accessibilityLabel: t("splits.partial", { distance }),
        };
    return {
      ...labels,
      value: split.avgSpeedKmh,
      tone: split === fastestSplit ? "volt" : "primary",
      quantities: [formatSpeed(split.avgSpeedKmh), { value: formatDuration(split.seconds) }],
    };
  }

  const totalLabel = formatDistanceLabel(measuredDistanceM);
  const differsFromRide = Math.abs(measuredDistanceM - metrics.distanceM) >= MIN_EXPLAINED_DIFFERENCE_M;
  const isCollapsible = unitSplits.length > MAX_ROW_COUNT;
  const visibleSplits = isCollapsible && !isExpanded ? unitSplits.slice(0, COLLAPSED_ROW_COUNT) : unitSplits;
  return (
    <ReportCard
      title={t("splits.title")}
      detail={fastestSplit && formatFastestLabel(fastestSplit)}
      caption={differsFromRide ? t("splits.earlierVersion", { distance: totalLabel }) : undefined}
    >
      <BarTable
        heads={{
          label: units,
          bar: t("splits.speed"),
          quantities: [SPEED_UNITS[units], t("common:metrics.time")],
        }}
        rows={visibleSplits.map(createRow)}
      />
      {isCollapsible && (
        <Button
          variant="text"
          className="-my-2"
          label={isExpanded ? t("splits.showFewer") : t("splits.showAll", { splitCount: unitSplits.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ReportCard>
  );
}
