import type { Ride } from "@kickwatt/core/schemas/ride";
import { MINUTE_MS } from "@kickwatt/core/units/conversions";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/Avatar";
import { useFormatters } from "../../../services/useFormatters";
import { useNowMs } from "../../../hooks/useNowMs";
import { useScooterNames } from "../../garage/hooks/useScooterNames";

/** Who rode, when, where and on what. */
export function RideOwnerRow({ ride }: { ride: Ride }) {
  const { t } = useTranslation("feed");
  const { formatModelName } = useScooterNames();
  const { formatTimeAgo } = useFormatters();
  // Keeps "12 min ago" current.
  useNowMs(MINUTE_MS);
  const subtitle = [formatTimeAgo(ride.startedAt), ride.city, formatModelName(ride.scooterModelName)]
    .filter(Boolean)
    .join(" · ");

  return (
    <Pressable
      role="button"
      aria-label={`${ride.ownerHandle}, ${subtitle}`}
      accessibilityHint={t("openProfile")}
      onPress={() => router.navigate(`/riders/${ride.ownerId}`)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <Avatar handle={ride.ownerHandle} />
      <View className="flex-1">
        <AppText variant="strong">{ride.ownerHandle}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </View>
    </Pressable>
  );
}
