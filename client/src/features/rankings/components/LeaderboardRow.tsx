import type { LeaderboardEntry, LeaderboardMetric } from "@kickwatt/core/schemas/leaderboard";
import { router } from "expo-router";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/Avatar";
import { Figure } from "../../../components/Figure";
import { useEntryTexts } from "../hooks/useEntryTexts";

interface LeaderboardRowProps {
  entry: LeaderboardEntry;
  metric: LeaderboardMetric;
  caption?: string;
}

export function LeaderboardRow({ entry, metric, caption }: LeaderboardRowProps) {
  const { isOwn, name, rankText, quantity, accessibilityLabel } = useEntryTexts(entry, metric);
  return (
    <Pressable
      role="button"
      aria-label={caption ? `${accessibilityLabel}, ${caption}` : accessibilityLabel}
      onPress={() => router.push(`/riders/${entry.profileId}`)}
      className={`min-h-[52px] flex-row items-center gap-2.5 rounded-control border bg-surface px-3 py-1.5 active:opacity-60 ${isOwn ? "border-primary" : "border-outline"}`}
    >
      <View className="min-w-6 items-center">
        <Figure value={rankText} size="small" color={isOwn ? "primary" : "onSurfaceVariant"} />
      </View>
      <Avatar handle={entry.handle} size={34} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="strong" numberOfLines={1} className="flex-1">
            {name}
          </AppText>
          <Figure {...quantity} size="small" />
        </View>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </View>
    </Pressable>
  );
}
