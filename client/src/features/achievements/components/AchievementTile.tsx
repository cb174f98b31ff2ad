import type { Achievement } from "@kickwatt/core/schemas/badge";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { PressableCard } from "../../../components/Card";
import { ProgressBar } from "../../../components/ProgressBar";
import { useFormatters } from "../../../services/useFormatters";
import { getBadgeProgress, isEarned } from "../core/badgeProgress";
import { useBadgeLabels } from "../hooks/useBadgeLabels";
import { AchievementSheet } from "./AchievementSheet";
import { BadgeArtwork } from "./artwork/BadgeArtwork";
import { TIER_TONES } from "./artwork/medalColors";

/** The highest earned tier and the progress to the next. It opens a sheet with all tiers. */
export function AchievementTile({ achievement }: { achievement: Achievement }) {
  const { t } = useTranslation("achievements");
  const { formatDate } = useFormatters();
  const { formatRemaining } = useBadgeLabels();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const earnedBadge = achievement.badges.filter(isEarned).at(-1);
  const tier = earnedBadge?.tier ?? "bronze";
  const progress = getBadgeProgress(achievement);
  const name = t(`badges.${achievement.code}.name`);
  const tierLabel = t(`tiers.${tier}`);
  const earnedLabel = earnedBadge ? formatDate(earnedBadge.earnedAt) : t("notEarned");
  const progressLabel = progress ? formatRemaining(progress) : t("complete");

  return (
    <>
      <PressableCard
        accessibilityLabel={`${name}, ${tierLabel}, ${earnedLabel}, ${progressLabel}`}
        onPress={() => setIsSheetOpen(true)}
        className="grow gap-3"
      >
        <View className="-mx-2 items-center">
          <BadgeArtwork code={achievement.code} tier={tier} size={92} isLocked={!earnedBadge} />
          <AppText variant="strong" className="mt-1.5 text-center">
            {name}
          </AppText>
          <AppText variant="label" color={earnedBadge ? TIER_TONES[tier] : "onSurfaceVariant"}>
            {tierLabel}
          </AppText>
          <AppText variant="caption" className="text-center">
            {earnedLabel}
          </AppText>
        </View>
        <View className="gap-1.5">
          <ProgressBar fraction={progress?.fraction ?? 1} tone={TIER_TONES[progress?.badge.tier ?? "gold"]} />
          <AppText variant="caption" className="-mx-2 text-center">
            {progressLabel}
          </AppText>
        </View>
      </PressableCard>
      {isSheetOpen && <AchievementSheet achievement={achievement} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
