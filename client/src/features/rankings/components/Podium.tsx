import type { BadgeTier } from "@kickwatt/core/schemas/badge";
import type { LeaderboardEntry, LeaderboardMetric } from "@kickwatt/core/schemas/leaderboard";
import { router } from "expo-router";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/Avatar";
import { Figure } from "../../../components/Figure";
import { useTheme } from "../../../theme/useTheme";
import { getLockedMedalColors, getMetalColors } from "../../achievements/components/artwork/medalColors";
import { useEntryTexts } from "../hooks/useEntryTexts";
import { MedalFrame, Pedestal } from "./PodiumArtwork";

interface StepStyle {
  tier?: BadgeTier;
  pedestalHeight: number;
  medalHeight: number;
}

/** By rank, so that tied riders stand equally high. */
const MEDAL_STEPS: Record<number, StepStyle> = {
  1: { tier: "gold", pedestalHeight: 88, medalHeight: 80 },
  2: { tier: "silver", pedestalHeight: 70, medalHeight: 70 },
  3: { tier: "bronze", pedestalHeight: 56, medalHeight: 70 },
};
/** A lower rank reaches the podium when a rider above is blocked. */
const PLAIN_STEP: StepStyle = { pedestalHeight: 54, medalHeight: 70 };

/** The avatar's diameter, as a part of medalHeight. */
const AVATAR_FRACTION = 0.58;

/** The entries' indexes from left to right. */
const COLUMN_ORDER = [1, 0, 2];

function PodiumStep({ entry, metric }: { entry: LeaderboardEntry; metric: LeaderboardMetric }) {
  const theme = useTheme();
  const { isOwn, name, rankText, quantity, accessibilityLabel } = useEntryTexts(entry, metric);
  const { tier, pedestalHeight, medalHeight } = MEDAL_STEPS[entry.rank] ?? PLAIN_STEP;
  const colors = tier ? getMetalColors(tier) : getLockedMedalColors(theme.colors);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => router.push(`/riders/${entry.profileId}`)}
      className="items-center active:opacity-60"
    >
      <View aria-hidden>
        <MedalFrame tier={tier} colors={colors} height={medalHeight} />
        <View className="absolute inset-0 items-center justify-center">
          <Avatar handle={entry.handle} size={medalHeight * AVATAR_FRACTION} />
        </View>
      </View>
      <AppText
        variant="strong"
        color={isOwn ? "primary" : "onSurface"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {name}
      </AppText>
      <Figure {...quantity} size="small" textAlign="center" />
      <View className="mt-1 self-stretch">
        <Pedestal colors={colors} height={pedestalHeight} />
        <View className="absolute inset-x-0 bottom-1 top-4 items-center justify-center">
          <Figure
            value={rankText}
            size={tier === "gold" ? "large" : "medium"}
            color={tier ? "onVolt" : "onSurface"}
          />
        </View>
      </View>
    </Pressable>
  );
}

function VacantStep() {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="opacity-40">
      <Pedestal colors={getLockedMedalColors(colors)} height={PLAIN_STEP.pedestalHeight} />
    </View>
  );
}

/** The first three entries, in the metals of the badges. */
export function Podium({ entries, metric }: { entries: LeaderboardEntry[]; metric: LeaderboardMetric }) {
  return (
    <View className="mb-2 flex-row items-end gap-1.5">
      {COLUMN_ORDER.map((index) => {
        const entry = entries[index];
        return (
          <View key={index} className="flex-1">
            {entry ? <PodiumStep entry={entry} metric={metric} /> : <VacantStep />}
          </View>
        );
      })}
    </View>
  );
}
