import type { LeaderboardEntry, LeaderboardMetric } from "@kickwatt/core/schemas/leaderboard";
import { router } from "expo-router";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/Avatar";
import { Figure } from "../../../components/Figure";
import { useEntryTexts } from "../hooks/useEntryTexts";

export function LeaderboardRow({ entry, metric }: { entry: LeaderboardEntry; metric: LeaderboardMetric }) {
  const { isOwn, name, rankText, quantity, accessibilityLabel } = useEntryTexts(entry, metric);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => router.push(`/riders/${entry.profileId}`)}
      className="min-h-[50px] flex-row items-center gap-3 px-3 active:opacity-60"
    >
      <View className="min-w-6">
        <Figure value={rankText} size="small" color={isOwn ? "primary" : "onSurfaceVariant"} />
      </View>
      <Avatar handle={entry.handle} size={36} />
      <AppText variant="strong" numberOfLines={1} className="flex-1">
        {name}
      </AppText>
      <Figure {...quantity} size="small" />
    </Pressable>
  );
}
