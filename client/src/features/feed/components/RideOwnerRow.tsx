import type { Ride } from "@kickwatt/core/schemas/ride";
import { MINUTE_MS } from "@kickwatt/core/units/conversions";
import { router } from "expo-router";
import Hexagon from "lucide-react-native/icons/hexagon";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/Avatar";
import { Chip } from "../../../components/Chip";
import { useFormatters } from "../../../format/useFormatters";
import { useNowMs } from "../../../hooks/useNowMs";

/** Who rode, when and on what, and the hexagons that the ride unlocked. */
export function RideOwnerRow({ ride }: { ride: Ride }) {
  const { t } = useTranslation("feed");
  const { formatTimeAgo, formatNumber } = useFormatters();
  // Keeps "12 min ago" current.
  useNowMs(MINUTE_MS);
  const subtitle = `${formatTimeAgo(ride.startedAt)} · ${ride.scooterModelName}`;

  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={`${ride.ownerHandle}, ${subtitle}`}
        accessibilityHint={t("openProfile")}
        onPress={() => router.navigate(`/riders/${ride.ownerId}`)}
        className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <Avatar handle={ride.ownerHandle} />
        <View className="flex-1">
          <AppText variant="strong" numberOfLines={1} adjustsFontSizeToFit>
            {ride.ownerHandle}
          </AppText>
          <AppText variant="caption">{subtitle}</AppText>
        </View>
      </Pressable>
      {ride.newCellCount > 0 && (
        <View accessible aria-label={t("newHexagons", { count: ride.newCellCount })}>
          <Chip icon={Hexagon} label={`+${formatNumber(ride.newCellCount)}`} />
        </View>
      )}
    </View>
  );
}
