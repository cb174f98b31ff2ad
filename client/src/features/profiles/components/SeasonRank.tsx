import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useFormatters } from "../../../services/useFormatters";
import { getTintedColors } from "../../../theme/colors";
import { useTheme } from "../../../theme/useTheme";

/** The world rank by distance in the current season. Unlike a Chip, it wraps, so that metric and period stay visible. */
export function SeasonRank({ rank }: { rank: number | null }) {
  const { t } = useTranslation("profiles");
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  const { background, foreground } = getTintedColors(
    colors,
    rank === null ? colors.onSurfaceVariant : colors.primary,
  );
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 self-center rounded-control px-3 py-1"
      style={{ backgroundColor: background }}
    >
      <View>
        <Trophy size={14} color={foreground} strokeWidth={2.4} />
      </View>
      <AppText variant="label" className="shrink" style={{ color: foreground }}>
        {rank === null ? t("profile.unranked") : t("profile.rank", { rank: formatNumber(rank) })}
      </AppText>
    </View>
  );
}
