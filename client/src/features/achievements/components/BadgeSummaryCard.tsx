import { BADGE_TIERS, type Achievement } from "@kickwatt/core/schemas/badge";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { Chip } from "../../../components/Chip";
import { Figure } from "../../../components/Figure";
import { ProgressBar } from "../../../components/ProgressBar";
import { isEarned } from "../core/badgeProgress";
import { TIER_TONES } from "./artwork/medalColors";

export function BadgeSummaryCard({ achievements }: { achievements: Achievement[] }) {
  const { t } = useTranslation("achievements");
  const badges = achievements.flatMap((achievement) => achievement.badges);
  const earnedBadges = badges.filter(isEarned);

  return (
    <Card className="gap-3">
      <Figure
        size="large"
        value={`${earnedBadges.length}`}
        unit={t("summary.total", { total: badges.length })}
      />
      <ProgressBar fraction={earnedBadges.length / badges.length} />
      <View className="flex-row flex-wrap gap-2">
        {BADGE_TIERS.map((tier) => (
          <Chip
            key={tier}
            tone={TIER_TONES[tier]}
            label={`${earnedBadges.filter((badge) => badge.tier === tier).length} ${t(`tiers.${tier}`)}`}
          />
        ))}
      </View>
    </Card>
  );
}
