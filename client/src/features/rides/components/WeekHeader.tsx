import moment from "moment";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Figure } from "../../../components/Figure";
import { formatDurationLabel } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import type { RideWeek } from "../core/rideHistory";

export function WeekHeader({ week: { startMs, listedFromMs, totals } }: { week: RideWeek }) {
  const { t, i18n } = useTranslation("rides");
  const { formatDistance } = useFormatters();

  function formatTitle(): string {
    const firstDay = moment(listedFromMs).locale(i18n.language);
    if (firstDay.isSame(moment(), "isoWeek")) return t("list.thisWeek");
    if (firstDay.isSame(moment().subtract(1, "week"), "isoWeek")) return t("list.lastWeek");
    const dayLabels = [firstDay, firstDay.clone().endOf("isoWeek")].map((day) =>
      day.format(t("list.weekDayPattern")),
    );
    return [...new Set(dayLabels)].join(" – ");
  }

  const hasTotals = totals !== null && totals.rideCount > 0;
  return (
    <View className="flex-row items-center gap-3 px-1 pt-1">
      <View className="flex-1">
        <AppText role="heading" variant="heading">
          {formatTitle()}
        </AppText>
        {listedFromMs > startMs && <AppText variant="caption">{t("list.partialWeek")}</AppText>}
        {hasTotals && (
          <AppText variant="caption">{`${t("list.rideCount", { count: totals.rideCount })} · ${formatDurationLabel(totals.movingSeconds)}`}</AppText>
        )}
      </View>
      {hasTotals && <Figure color="primary" {...formatDistance(totals.distanceM)} />}
    </View>
  );
}
