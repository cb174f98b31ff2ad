import { leaderboardPageSchema, type LeaderboardFilter } from "@kickwatt/core/schemas/leaderboard";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { CURSOR_PAGING } from "../../../api/paging";
import { useRider } from "../../../services/useRider";

export const leaderboardKeys = {
  all: ["leaderboards"],
  board: (filter: LeaderboardFilter) => ["leaderboards", filter] as const,
} as const;

export function useLeaderboard(filter: LeaderboardFilter) {
  const { api } = useRider();
  return useInfiniteQuery({
    queryKey: leaderboardKeys.board(filter),
    queryFn: ({ pageParam }) =>
      api.sendGet(leaderboardPageSchema, "/leaderboards", { ...filter, cursor: pageParam }),
    ...CURSOR_PAGING,
    // A tab stays mounted. Subscribing again on focus refetches a stale board.
    subscribed: useIsFocused(),
  });
}
