import type { Achievement, Badge } from "@kickwatt/core/schemas/badge";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { ProgressBar } from "../../../components/ProgressBar";
import { Sheet } from "../../../components/Sheet";
import { useFormatters } from "../../../services/useFormatters";
import { useTheme } from "../../../theme/useTheme";
import { getBadgeProgress, type BadgeProgress } from "../core/badgeProgress";
import { useBadgeLabels } from "../hooks/useBadgeLabels";
import { BadgeArtwork } from "./artwork/BadgeArtwork";
import { TIER_TONES } from "./artwork/medalColors";

/** progress is null unless badge is the next tier to earn. */
function TierRow({ badge, progress }: { badge: Badge; progress: BadgeProgress | null }) {
  const { t } = useTranslation("achievements");
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { formatGoal, formatValue } = useBadgeLabels();
  const { code, tier, earnedAt } = badge;

  return (
    <View accessible className="flex-row items-center gap-4">
      <BadgeArtwork code={code} tier={tier} size={84} isLocked={earnedAt === null} />
      <View className="flex-1 gap-0.5">
        <AppText variant="label" color={TIER_TONES[tier]}>
          {t(`tiers.${tier}`)}
        </AppText>
        <AppText variant="strong">{formatGoal(badge)}</AppText>
        {earnedAt === null ? (
          <AppText variant="caption">{progress ? formatValue(progress) : t("notEarned")}</AppText>
        ) : (
          <View className="flex-row items-center gap-1.5">
            <CircleCheck size={14} color={colors.primary} />
            <AppText variant="caption" className="shrink">
              {t("earnedOn", { date: formatDate(earnedAt) })}
            </AppText>
          </View>
        )}
        {progress && (
          <View className="mt-1">
            <ProgressBar fraction={progress.fraction} tone={TIER_TONES[tier]} />
          </View>
        )}
      </View>
    </View>
  );
}

export function AchievementSheet({
  achievement,
  onClose,
}: {
  achievement: Achievement;
  onClose: () => void;
}) {
  const { t } = useTranslation("achievements");
  const progress = getBadgeProgress(achievement);
  return (
    <Sheet title={t(`badges.${achievement.code}.name`)} onClose={onClose}>
      {achievement.badges.map((badge) => (
        <TierRow key={badge.tier} badge={badge} progress={progress?.badge === badge ? progress : null} />
      ))}
    </Sheet>
  );
}
