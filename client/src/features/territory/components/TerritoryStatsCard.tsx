import type { Territory } from "@kickwatt/core/schemas/territory";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { Stat } from "../../../components/Stat";
import { useProfile } from "../../../services/useRider";
import { useFormatters } from "../../../services/useFormatters";

export function TerritoryStatsCard({ territory }: { territory: Territory }) {
  const { t } = useTranslation(["territory", "common"]);
  const { city } = useProfile();
  const { formatNumber } = useFormatters();
  const { cellCount, weekCellIds, cityRank } = territory;
  return (
    <Card className="flex-row gap-3">
      <Stat value={formatNumber(cellCount)} label={t("common:metrics.hexagons")} className="grow" />
      <Stat
        value={`+${formatNumber(weekCellIds.length)}`}
        color="volt"
        label={t("newThisWeek")}
        className="shrink grow"
      />
      {cityRank !== null && (
        <Stat value={`#${formatNumber(cityRank)}`} label={t("inCity", { city })} className="shrink grow" />
      )}
    </Card>
  );
}
