import { useTranslation } from "react-i18next";
import { flattenPages } from "../../../api/paging";
import { PagedList } from "../../../components/PagedList";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Skeleton } from "../../../components/Skeleton";
import { BetweenSeasonsState } from "../seasons/components/BetweenSeasonsState";
import { SeasonChip } from "../seasons/components/SeasonChip";
import { useLeaderboard } from "../api/leaderboards";
import { EmptyLeaderboard } from "../components/EmptyLeaderboard";
import { LeaderboardFilters } from "../components/LeaderboardFilters";
import { LeaderboardFooter } from "../components/LeaderboardFooter";
import { LeaderboardRow } from "../components/LeaderboardRow";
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
        <SeasonChip onPress={() => updateFilter({ period: "season" })} />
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
        gap={0}
        header={<LeaderboardFilters filter={filter} onChange={updateFilter} />}
        skeleton={<Skeleton heights={[180, 40, 40, 40, 40]} />}
        emptyState={
          firstPage?.periodKey === null ? (
            <BetweenSeasonsState />
          ) : (
            <EmptyLeaderboard filter={filter} onShowWorld={() => updateFilter({ scope: "world" })} />
          )
        }
      />
      {firstPage && <LeaderboardFooter page={firstPage} metric={filter.metric} />}
    </Screen>
  );
}
