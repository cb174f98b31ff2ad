import moment from "moment";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Figure } from "../../../components/Figure";
import { formatDuration } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import type { RideWeek } from "../core/rideHistory";

export function WeekHeader({ week: { startMs, totals } }: { week: RideWeek }) {
  const { t, i18n } = useTranslation("rides");
  const { formatDistance } = useFormatters();

  function formatTitle(): string {
    const monday = moment(startMs).locale(i18n.language);
    if (monday.isSame(moment(), "isoWeek")) return t("list.thisWeek");
    if (monday.isSame(moment().subtract(1, "week"), "isoWeek")) return t("list.lastWeek");
    return [monday, monday.clone().endOf("isoWeek")]
      .map((day) => day.format(t("list.weekDayPattern")))
      .join(" – ");
  }

  const hasTotals = totals !== null && totals.rideCount > 0;
  return (
    <View className="flex-row items-center gap-3 px-1 pt-1">
      <View className="flex-1">
        <AppText role="heading" variant="heading">
          {formatTitle()}
        </AppText>
        {hasTotals && (
          <AppText variant="caption">{`${t("list.rideCount", { count: totals.rideCount })} · ${formatDuration(totals.movingSeconds)}`}</AppText>
        )}
      </View>
      {hasTotals && <Figure color="primary" {...formatDistance(totals.distanceM)} />}
    </View>
  );
}
