import type { Territory } from "@kickwatt/core/schemas/territory";
import type { CellState } from "@kickwatt/core/territory/CellLayer";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Stat } from "../../../components/Stat";
import { useFormatters } from "../../../services/useFormatters";
import { useProfile } from "../../../services/useRider";
import { useTheme } from "../../../theme/useTheme";
import { getCellStyle } from "../core/cellStyles";
import { CellSwatch } from "./CellSwatch";

function CellStat({ state, value, label }: { state: CellState; value: string; label: string }) {
  const { colors } = useTheme();
  return (
    <View className="shrink grow flex-row items-center gap-2.5">
      <CellSwatch size={30} {...getCellStyle(colors, state)} />
      <Stat value={value} label={label} className="shrink" />
    </View>
  );
}

/** The rider's counts and rank. The counts are also the map's legend. */
export function TerritoryStatsCard({ territory }: { territory: Territory }) {
  const { t } = useTranslation("territory");
  const { city } = useProfile();
  const { formatNumber } = useFormatters();
  const { cellCount, weekCellIds, cityRank } = territory;
  return (
    <Card className="gap-2.5 py-3">
      <View className="flex-row gap-3">
        <CellStat state="unlocked" value={formatNumber(cellCount)} label={t("cells", { count: cellCount })} />
        <CellStat state="new" value={`+${formatNumber(weekCellIds.length)}`} label={t("newThisWeek")} />
      </View>
      {cityRank !== null && (
        <View className="border-t border-outline pt-2.5">
          <AppText variant="caption">
            <AppText variant="label">{t("cityRank", { rank: formatNumber(cityRank), city })}</AppText>
            {` ${t("rankBasis")}`}
          </AppText>
        </View>
      )}
    </Card>
  );
}
