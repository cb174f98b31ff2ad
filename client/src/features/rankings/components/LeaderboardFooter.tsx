import type { LeaderboardMetric, LeaderboardPage } from "@kickwatt/core/schemas/leaderboard";
import moment from "moment";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { ChipButton } from "../../../components/Chip";
import { ListRow } from "../../../components/ListRow";
import { useFormatters } from "../../../services/useFormatters";
import { useStartRideAction } from "../../recording/hooks/useStartRideAction";
import { LeaderboardRow } from "./LeaderboardRow";

function RideInvitation({ metric }: { metric: LeaderboardMetric }) {
  const { t } = useTranslation("leaderboards");
  const { isLoading, ...startAction } = useStartRideAction();
  return (
    <View className="pl-4 pr-3">
      <ListRow
        title={t("invitation.title")}
        subtitle={t(metric === "explorers" ? "invitation.unlockCell" : "invitation.finishRide")}
        trailing={<ChipButton {...startAction} label={t("invitation.action")} isDisabled={isLoading} />}
      />
    </View>
  );
}

/** The rider's own row and the "Updated" note, pinned below the list. */
export function LeaderboardFooter({ page, metric }: { page: LeaderboardPage; metric: LeaderboardMetric }) {
  const { t } = useTranslation("leaderboards");
  const { formatTime, formatDayAndTime } = useFormatters();
  const { periodKey, ownEntry, updatedAt } = page;
  const time = moment().isSame(updatedAt, "day") ? formatTime(updatedAt) : formatDayAndTime(updatedAt);
  return (
    <View className="gap-2 px-4 py-2">
      {periodKey !== null && (
        <View className="rounded-control border border-primary bg-surface">
          {ownEntry ? (
            <LeaderboardRow entry={ownEntry} metric={metric} />
          ) : (
            <RideInvitation metric={metric} />
          )}
        </View>
      )}
      <AppText variant="caption" className="text-center">
        {t("updated", { time })}
      </AppText>
    </View>
  );
}
