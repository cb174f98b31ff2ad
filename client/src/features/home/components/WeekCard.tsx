import { MINUTE_MS } from "@kickwatt/core/units/conversions";
import { router } from "expo-router";
import moment from "moment";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { PressableCard } from "../../../components/Card";
import { Figure } from "../../../components/Figure";
import { Skeleton } from "../../../components/Skeleton";
import { useNowMs } from "../../../hooks/useNowMs";
import { useFormatters } from "../../../services/useFormatters";
import { useServerRides } from "../../rides/api/rides";
import { useWeekDistances } from "../../rides/hooks/useWeekDistances";
import { DayBars } from "./DayBars";

/** This week's distance by day, and last week's total. A total that may lack rides is left out. */
export function WeekCard() {
  const { t } = useTranslation("home");
  const { formatDistance, formatDistanceLabel, formatWeekday } = useFormatters();
  const { isError } = useServerRides();
  const nowMs = useNowMs(MINUTE_MS);
  const week = useWeekDistances(moment(nowMs).startOf("isoWeek").valueOf());
  const lastWeek = useWeekDistances(moment(nowMs).subtract(1, "week").startOf("isoWeek").valueOf());
  if (!week.isComplete) return !isError && <Skeleton heights={[106]} />;

  const lastWeekText =
    lastWeek.isComplete && t("week.lastWeek", { distance: formatDistanceLabel(lastWeek.totalM) });
  const dayTexts = week.days
    .filter((day) => day.distanceM > 0)
    .map((day) => `${formatWeekday(day.startMs)} ${formatDistanceLabel(day.distanceM)}`);
  const texts = [`${t("week.title")} ${formatDistanceLabel(week.totalM)}`, ...dayTexts, lastWeekText];

  return (
    <PressableCard
      accessibilityLabel={texts.filter(Boolean).join(", ")}
      onPress={() => router.push("/rides")}
      className="flex-row items-end justify-between gap-3 py-3"
    >
      <View className="shrink">
        <AppText variant="caption">{t("week.title")}</AppText>
        <Figure size="large" {...formatDistance(week.totalM)} />
        {lastWeekText ? <AppText variant="caption">{lastWeekText}</AppText> : null}
      </View>
      <DayBars days={week.days} todayStartMs={moment(nowMs).startOf("day").valueOf()} />
    </PressableCard>
  );
}
