import { achievementPageSchema, earnedBadgePageSchema } from "@kickwatt/core/schemas/badge";
import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useRider } from "../../../services/useRider";

export const achievementKeys = {
  all: ["achievements"],
  progress: ["achievements", "progress"],
  badges: (profileId: string) => ["achievements", "badges", profileId] as const,
} as const;

export function useAchievements() {
  const { api } = useRider();
  return useQuery({
    queryKey: achievementKeys.progress,
    queryFn: async () => (await api.sendGet(achievementPageSchema, "/achievements")).items,
  });
}

export function useProfileBadges(profileId: string) {
  const { api } = useRider();
  const path = `/profiles/${encodeURIComponent(profileId)}/badges`;
  return useQuery({
    queryKey: achievementKeys.badges(profileId),
    queryFn: async () => (await api.sendGet(earnedBadgePageSchema, path)).items,
  });
}

export function useMarkCelebrated() {
  const { api } = useRider();
  return useMutation({
    mutationFn: (celebratedUntil: string) =>
      api.sendRequest(emptyResponseSchema, {
        method: "PUT",
        path: "/achievements/celebrated",
        body: { celebratedUntil },
      }),
  });
}
