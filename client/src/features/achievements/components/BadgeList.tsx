import type { EarnedBadge } from "@kickwatt/core/schemas/badge";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useBadgeLabels } from "../hooks/useBadgeLabels";
import { BadgeArtwork } from "./artwork/BadgeArtwork";

/** A wrapping row of badge artwork with names. */
export function BadgeList({ badges }: { badges: EarnedBadge[] }) {
  const { t } = useTranslation("achievements");
  const { formatTitle } = useBadgeLabels();
  return (
    <View className="flex-row flex-wrap gap-y-4">
      {badges.map((badge) => (
        <View
          key={`${badge.code}/${badge.tier}`}
          accessible
          role="img"
          aria-label={formatTitle(badge)}
          className="w-1/3 items-center"
        >
          <BadgeArtwork code={badge.code} tier={badge.tier} size={68} />
          <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit className="mt-1">
            {t(`badges.${badge.code}.name`)}
          </AppText>
          <AppText variant="caption">{t(`tiers.${badge.tier}`)}</AppText>
        </View>
      ))}
    </View>
  );
}
