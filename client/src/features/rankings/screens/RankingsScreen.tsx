import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { flattenPages } from "../../../api/paging";
import { PagedList } from "../../../components/PagedList";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Skeleton } from "../../../components/Skeleton";
import { BetweenSeasonsState } from "../seasons/components/BetweenSeasonsState";
import { SeasonBanner } from "../seasons/components/SeasonBanner";
import { useLeaderboard } from "../api/leaderboards";
import { EmptyLeaderboard } from "../components/EmptyLeaderboard";
import { LeaderboardFilters } from "../components/LeaderboardFilters";
import { LeaderboardFooter } from "../components/LeaderboardFooter";
import { LeaderboardRow } from "../components/LeaderboardRow";
import { PeriodCountdown } from "../components/PeriodCountdown";
import { Podium } from "../components/Podium";
import { createLeaderboardItems } from "../core/leaderboardItems";
import { useLeaderboardFilter } from "../hooks/useLeaderboardFilter";

export function RankingsScreen() {
  const { t } = useTranslation();
  const [filter, updateFilter] = useLeaderboardFilter();
  const query = useLeaderboard(filter);
  const firstPage = query.data?.pages[0];

  return (
    <Screen>
      <ScreenHeader navigation="none" title={t("tabs.rankings")}>
        {firstPage?.periodEndsAt ? (
          <PeriodCountdown period={filter.period} endsAt={firstPage.periodEndsAt} />
        ) : null}
      </ScreenHeader>
      <PagedList
        query={query}
        items={createLeaderboardItems(flattenPages(query.data))}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={(item) =>
          item.type === "podium" ? (
            <Podium entries={item.entries} metric={filter.metric} />
          ) : (
            <LeaderboardRow entry={item.entry} metric={filter.metric} />
          )
        }
        gap={6}
        header={
          <View className="mb-3 gap-2.5">
            <LeaderboardFilters filter={filter} onChange={updateFilter} />
            {filter.period === "season" && <SeasonBanner />}
          </View>
        }
        skeleton={<Skeleton heights={[210, 48, 48, 48]} />}
        emptyState={
          firstPage?.periodKey === null ? (
            <BetweenSeasonsState />
          ) : (
            <EmptyLeaderboard filter={filter} onShowWorld={() => updateFilter({ scope: "world" })} />
          )
        }
      />
      {firstPage && <LeaderboardFooter page={firstPage} filter={filter} />}
    </Screen>
  );
}
