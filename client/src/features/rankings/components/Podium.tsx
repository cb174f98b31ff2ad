import type { LeaderboardEntry, LeaderboardMetric } from "@kickwatt/core/schemas/leaderboard";
import { router } from "expo-router";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/Avatar";
import { Figure } from "../../../components/Figure";
import { getTintedColors, mixColors } from "../../../theme/colors";
import { FONT_FAMILIES, type ColorToken } from "../../../theme/tokens";
import { useTheme } from "../../../theme/useTheme";
import { useEntryTexts } from "../hooks/useEntryTexts";

interface StepStyle {
  tone: ColorToken;
  minHeight: number;
}

/** By rank, so that tied riders stand equally high. */
const MEDAL_STEPS: Record<number, StepStyle> = {
  1: { tone: "volt", minHeight: 104 },
  2: { tone: "silver", minHeight: 84 },
  3: { tone: "bronze", minHeight: 68 },
};
/** A lower rank reaches the podium when a rider above is blocked. */
const PLAIN_STEP: StepStyle = { tone: "onSurfaceVariant", minHeight: 64 };

const RANK_FONT = { fontFamily: FONT_FAMILIES.figure, fontSize: 28, lineHeight: 32 };

/** The entries' indexes from left to right. */
const COLUMN_ORDER = [1, 0, 2];

function PodiumStep({ entry, metric }: { entry: LeaderboardEntry; metric: LeaderboardMetric }) {
  const { colors } = useTheme();
  const { isOwn, name, rankText, quantity, accessibilityLabel } = useEntryTexts(entry, metric);
  const { tone, minHeight } = MEDAL_STEPS[entry.rank] ?? PLAIN_STEP;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => router.push(`/riders/${entry.profileId}`)}
      className="gap-1 active:opacity-60"
    >
      <View className="self-center rounded-full border-2 p-0.5" style={{ borderColor: colors[tone] }}>
        <Avatar handle={entry.handle} size={44} />
      </View>
      <AppText
        variant="strong"
        color={isOwn ? "primary" : "onSurface"}
        numberOfLines={1}
        className="text-center"
      >
        {name}
      </AppText>
      <View
        className="items-center justify-center rounded-b-md rounded-t-control px-1 py-1"
        style={{ minHeight, backgroundColor: mixColors(colors.background, colors[tone], 0.15) }}
      >
        <AppText
          maxFontSizeMultiplier={1.3}
          style={{ ...RANK_FONT, color: getTintedColors(colors, colors[tone]).foreground }}
        >
          {rankText}
        </AppText>
        <Figure {...quantity} size="small" />
      </View>
    </Pressable>
  );
}

export function Podium({ entries, metric }: { entries: LeaderboardEntry[]; metric: LeaderboardMetric }) {
  return (
    <View className="mb-2 flex-row items-end gap-2">
      {COLUMN_ORDER.map((index) => {
        const entry = entries[index];
        return (
          <View key={index} className="flex-1">
            {entry ? (
              <PodiumStep entry={entry} metric={metric} />
            ) : (
              <View className="h-16 rounded-b-md rounded-t-control border border-outline" />
            )}
          </View>
        );
      })}
    </View>
  );
}
