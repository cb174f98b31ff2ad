import { useEffect } from "react";
import { useStoredTimeMs } from "../../../services/useStoredTimeMs";
import { useAchievements, useMarkCelebrated } from "../api/achievements";
import { listUncelebratedBadges, selectHighestTiers } from "../core/badgeProgress";

/**
 * The badges that await their celebration. A dismissal is stored on the phone, so that it holds offline,
 * and then sent to the server, so that it holds on every other phone.
 */
export function useNewBadges() {
  const { data: achievements = [], dataUpdatedAt } = useAchievements();
  const { mutate: markCelebrated } = useMarkCelebrated();
  const [dismissedUntilMs, storeDismissedUntilMs] = useStoredTimeMs("badgesDismissedUntil");

  const badges = dismissedUntilMs === undefined ? [] : listUncelebratedBadges(achievements);
  const newBadges = badges.filter(({ earnedAt }) => Date.parse(earnedAt) > (dismissedUntilMs ?? 0));
  const hasUnsentDismissal = newBadges.length < badges.length;

  // With dataUpdatedAt as a dependency, each refetch repeats a request that failed.
  useEffect(() => {
    if (hasUnsentDismissal && dismissedUntilMs) markCelebrated(new Date(dismissedUntilMs).toISOString());
  }, [hasUnsentDismissal, dismissedUntilMs, dataUpdatedAt, markCelebrated]);

  return {
    newBadges: selectHighestTiers(newBadges),
    dismissNewBadges: () =>
      storeDismissedUntilMs(Math.max(...badges.map(({ earnedAt }) => Date.parse(earnedAt)))),
  };
}
