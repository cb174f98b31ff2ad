import type { EarnedBadge } from "@kickwatt/core/schemas/badge";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useBadgeLabels } from "../hooks/useBadgeLabels";
import { BadgeArtwork } from "./artwork/BadgeArtwork";

/** Up to this scale, the longest name fits a third of a card on a screen of 360 pt. */
const MAX_FONT_SCALE = 1.15;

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
          <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} className="mt-1 text-center">
            {t(`badges.${badge.code}.name`)}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(`tiers.${badge.tier}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
