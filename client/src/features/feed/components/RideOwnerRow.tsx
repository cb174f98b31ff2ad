import type { Ride } from "@kickwatt/core/schemas/ride";
import { MINUTE_MS } from "@kickwatt/core/units/conversions";
import { router } from "expo-router";
import Hexagon from "lucide-react-native/icons/hexagon";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/Avatar";
import { Chip } from "../../../components/Chip";
import { useFormatters } from "../../../services/useFormatters";
import { useNowMs } from "../../../hooks/useNowMs";
import { useScooterNames } from "../../garage/hooks/useScooterNames";

/** Who rode, when and on what, and the hexagons that the ride unlocked. */
export function RideOwnerRow({ ride }: { ride: Ride }) {
  const { t } = useTranslation("feed");
  const { formatModelName } = useScooterNames();
  const { formatTimeAgo, formatNumber } = useFormatters();
  // Keeps "12 min ago" current.
  useNowMs(MINUTE_MS);
  const subtitle = `${formatTimeAgo(ride.startedAt)} · ${formatModelName(ride.scooterModelName)}`;
  const hasNewCells = ride.newCellCount > 0;
  const label = `${ride.ownerHandle}, ${subtitle}`;

  return (
    <Pressable
      role="button"
      aria-label={hasNewCells ? `${label}, ${t("newHexagons", { count: ride.newCellCount })}` : label}
      accessibilityHint={t("openProfile")}
      onPress={() => router.navigate(`/riders/${ride.ownerId}`)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <Avatar handle={ride.ownerHandle} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="strong" numberOfLines={1} className="flex-1">
            {ride.ownerHandle}
          </AppText>
          {hasNewCells && (
            <View className="-mt-1.5 mb-px">
              <Chip icon={Hexagon} label={`+${formatNumber(ride.newCellCount)}`} />
            </View>
          )}
        </View>
        <AppText variant="caption" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
    </Pressable>
  );
}
