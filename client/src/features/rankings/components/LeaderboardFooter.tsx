import type {
  LeaderboardFilter,
  LeaderboardMetric,
  LeaderboardPage,
} from "@kickwatt/core/schemas/leaderboard";
import moment from "moment";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { ChipButton } from "../../../components/Chip";
import { ListRow } from "../../../components/ListRow";
import { useFormatters } from "../../../services/useFormatters";
import { useStartRideAction } from "../../recording/hooks/useStartRideAction";
import { useGapLabel } from "../hooks/useGapLabel";
import { LeaderboardRow } from "./LeaderboardRow";

function RideInvitation({ metric }: { metric: LeaderboardMetric }) {
  const { t } = useTranslation("leaderboards");
  const { isLoading, ...startAction } = useStartRideAction();
  return (
    <View className="rounded-control border border-primary bg-surface pl-4 pr-3">
      <ListRow
        title={t("invitation.title")}
        subtitle={t(metric === "explorers" ? "invitation.unlockCell" : "invitation.finishRide")}
        trailing={<ChipButton {...startAction} label={t("invitation.action")} isDisabled={isLoading} />}
      />
    </View>
  );
}

/** The rider's own row, the board's name and the "Updated" note, pinned below the list. */
export function LeaderboardFooter({ page, filter }: { page: LeaderboardPage; filter: LeaderboardFilter }) {
  const { t } = useTranslation("leaderboards");
  const { formatTime, formatDayAndTime } = useFormatters();
  const { periodKey, ownEntry, updatedAt } = page;
  const { metric, period } = filter;
  const gapLabel = useGapLabel(page, metric);
  const time = moment().isSame(updatedAt, "day") ? formatTime(updatedAt) : formatDayAndTime(updatedAt);
  return (
    <View className="gap-1.5 border-t border-outline px-4 pb-1.5 pt-2">
      {ownEntry && <LeaderboardRow entry={ownEntry} metric={metric} caption={gapLabel} />}
      {!ownEntry && periodKey !== null && <RideInvitation metric={metric} />}
      <View className="flex-row flex-wrap justify-between gap-x-3 px-1">
        <AppText variant="caption" maxFontSizeMultiplier={1.15}>
          {t(`boardName.${period}`, { metric: t(`metrics.${metric}.label`) })}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.15}>
          {t("updated", { time })}
        </AppText>
      </View>
    </View>
  );
}
