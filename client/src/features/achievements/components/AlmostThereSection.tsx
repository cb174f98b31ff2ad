import { router } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card, PressableCard } from "../../../components/Card";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { ListRow } from "../../../components/ListRow";
import { ProgressBar } from "../../../components/ProgressBar";
import { SectionHeader } from "../../../components/SectionHeader";
import { Skeleton } from "../../../components/Skeleton";
import { useAchievements } from "../api/achievements";
import { listNearestBadges, type BadgeProgress } from "../core/badgeProgress";
import { useBadgeLabels } from "../hooks/useBadgeLabels";
import { BadgeArtwork } from "./artwork/BadgeArtwork";
import { TIER_TONES } from "./artwork/medalColors";

const MAX_BADGE_COUNT = 2;

function openAchievements() {
  router.push("/achievements");
}

function NearestBadgesCard({ nearestBadges }: { nearestBadges: BadgeProgress[] }) {
  const { t } = useTranslation("achievements");
  const { formatRemaining } = useBadgeLabels();
  const labels = nearestBadges.flatMap((progress) => [
    t(`badges.${progress.badge.code}.name`),
    formatRemaining(progress),
  ]);
  return (
    <PressableCard accessibilityLabel={labels.join(", ")} onPress={openAchievements} className="gap-4">
      {nearestBadges.map((progress) => (
        <View key={progress.badge.code} className="flex-row items-center gap-3">
          <BadgeArtwork code={progress.badge.code} tier={progress.badge.tier} size={54} />
          <View className="flex-1">
            <AppText variant="strong">{t(`badges.${progress.badge.code}.name`)}</AppText>
            <AppText variant="caption" className="mb-1.5">
              {formatRemaining(progress)}
            </AppText>
            <ProgressBar fraction={progress.fraction} tone={TIER_TONES[progress.badge.tier]} />
          </View>
        </View>
      ))}
    </PressableCard>
  );
}

/** Home's badges nearest to completion. It renders nothing after a failed request, which Home reports once. */
export function AlmostThereSection() {
  const { t } = useTranslation("achievements");
  const { data: achievements, isPending } = useAchievements();
  if (!achievements) return isPending ? <Skeleton heights={[160]} /> : null;

  const nearestBadges = listNearestBadges(achievements).slice(0, MAX_BADGE_COUNT);
  const hasProgress = nearestBadges.some(({ fraction }) => fraction > 0);
  return (
    <>
      <SectionHeader
        title={t(hasProgress ? "almostThere" : "badgesSection")}
        action={{ label: t("allBadges"), onPress: openAchievements }}
      />
      {nearestBadges.length > 0 ? (
        <NearestBadgesCard nearestBadges={nearestBadges} />
      ) : (
        <Card>
          <ListRow leading={<HexagonIcon icon={Trophy} tone="volt" size={48} />} title={t("allEarned")} />
        </Card>
      )}
    </>
  );
}
