import type { Split } from "@kickwatt/core/schemas/ride";
import { METRES_PER_UNIT } from "@kickwatt/core/units/conversions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { formatDuration, joinQuantity } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import { BarTable, type BarTableRow } from "./charts/BarTable";
import { ReportCard } from "./ReportCard";

/** A table with more rows than MAX_ROW_COUNT starts collapsed to COLLAPSED_ROW_COUNT. */
const MAX_ROW_COUNT = 15;
const COLLAPSED_ROW_COUNT = 10;
/** A partial split shorter than this fraction of a unit is never marked as the fastest. */
const MIN_RANKED_FRACTION = 0.5;

function isCompleteSplit({ distanceM, unit }: Split): boolean {
  return distanceM >= METRES_PER_UNIT[unit];
}

/** Shows those of splits that are in the rider's units. */
export function SplitsCard({ splits }: { splits: Split[] }) {
  const { t } = useTranslation("rides");
  const { units, formatDistance, formatSpeed } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const unitSplits = splits.filter((split) => split.unit === units);
  if (unitSplits.length === 0) return null;

  const rankedSplits = unitSplits
    .filter((split) => split.distanceM >= METRES_PER_UNIT[units] * MIN_RANKED_FRACTION)
    .sort((a, b) => b.avgSpeedKmh - a.avgSpeedKmh);
  const fastestSplit = rankedSplits.length > 1 ? rankedSplits[0] : undefined;

  function formatFastestLabel(split: Split): string {
    return isCompleteSplit(split)
      ? t("splits.fastest", { unit: units, number: split.index + 1 })
      : t("splits.fastestPartial", { distance: joinQuantity(formatDistance(split.distanceM, 2)) });
  }

  function createRow(split: Split): BarTableRow {
    const number = split.index + 1;
    const distance = formatDistance(split.distanceM, 2);
    const labels = isCompleteSplit(split)
      ? { label: String(number), accessibilityLabel: t(`splits.name.${units}`, { number }) }
      : {
          label: distance.value,
          accessibilityLabel: t("splits.partial", { distance: joinQuantity(distance) }),
        };
    return {
      ...labels,
      value: split.avgSpeedKmh,
      tone: split === fastestSplit ? "volt" : "primary",
      quantities: [formatSpeed(split.avgSpeedKmh), { value: formatDuration(split.seconds) }],
    };
  }

  const isCollapsible = unitSplits.length > MAX_ROW_COUNT;
  const visibleSplits = isCollapsible && !isExpanded ? unitSplits.slice(0, COLLAPSED_ROW_COUNT) : unitSplits;
  return (
    <ReportCard title={t("splits.title")} detail={fastestSplit && formatFastestLabel(fastestSplit)}>
      <BarTable rows={visibleSplits.map(createRow)} />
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
