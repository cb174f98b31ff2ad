import { router } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import Hexagon from "lucide-react-native/icons/hexagon";
import Zap from "lucide-react-native/icons/zap";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { PressableCard } from "../../../components/Card";
import { Chip } from "../../../components/Chip";
import { Figure } from "../../../components/Figure";
import { RouteThumbnail } from "../../../components/map/RouteThumbnail";
import { preventLineBreaks } from "../../../format/preventLineBreaks";
import { formatDurationLabel, joinQuantity } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import { useRideTitleFormatter } from "../../../services/useRideTitleFormatter";
import { useTheme } from "../../../theme/useTheme";
import { deriveRideVolts } from "../../volts/core/voltState";
import { useStoredVolts } from "../../volts/hooks/useStoredVolts";
import type { OwnRide } from "../hooks/useRideLookup";
import { useRideScooterNames } from "../hooks/useRideScooterNames";
import { IconCaption } from "./IconCaption";
import { UploadStatusChip } from "./UploadStatusChip";

interface RideRowProps extends OwnRide {
  /** Leaves out the title, the scooter and the hexagons. */
  isCompact?: boolean;
}

export function RideRow({ ride, serverRide, isCompact = false }: RideRowProps) {
  const { t } = useTranslation("rides");
  const { colors } = useTheme();
  const { formatDistance, formatDayAndTime, formatNumber } = useFormatters();
  const title = useRideTitleFormatter()(ride.title, ride.startedAtMs);
  const scooterName = useRideScooterNames({ ride, serverRide }).displayName;
  const storedVolts = useStoredVolts(ride.id);
  const voltCount = serverRide ? deriveRideVolts(serverRide, storedVolts).voltCount : 0;
  const newCellCount = serverRide?.newCellCount ?? 0;
  const distance = ride.isUploadingFromOtherDevice ? { value: "–" } : formatDistance(ride.metrics.distanceM);
  const startLabel = formatDayAndTime(ride.startedAtMs);
  const durationLabel = ride.isUploadingFromOtherDevice
    ? t("uploadingElsewhere.title")
    : preventLineBreaks(formatDurationLabel(ride.metrics.movingSeconds));
  const spokenLabels = [
    joinQuantity(distance),
    title,
    startLabel,
    durationLabel,
    scooterName,
    newCellCount > 0 && t("list.newHexagons", { count: newCellCount }),
    voltCount > 0 && t("list.voltCount", { count: voltCount }),
    ride.isHiddenFromOthers && t("hiding.state"),
    t(`status.${ride.status}`),
  ];

  return (
    <PressableCard
      accessibilityLabel={spokenLabels.filter(Boolean).join(", ")}
      onPress={() => router.push(`/rides/${ride.id}`)}
      className="flex-row items-center gap-3 py-3 pl-3"
    >
      <View className={isCompact ? "w-24" : "w-[88px]"}>
        <RouteThumbnail trimmedPolyline={ride.trimmedPolyline} width={108} height={isCompact ? 80 : 108} />
      </View>
      <View className="flex-1">
        {!isCompact && (
          <View className="flex-row items-center gap-1.5">
            <AppText variant="strong" numberOfLines={2} className="shrink">
              {title}
            </AppText>
            {ride.isHiddenFromOthers && <EyeOff size={15} color={colors.onSurfaceVariant} />}
          </View>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Figure {...distance} />
          {ride.status !== "verified" && <UploadStatusChip status={ride.status} hasIcon={false} />}
          {ride.status === "verified" && voltCount > 0 && (
            <Chip tone="volt" icon={Zap} label={formatNumber(voltCount)} />
          )}
        </View>
        <AppText variant="caption">{`${startLabel} · ${durationLabel}`}</AppText>
        {!isCompact && (
          <View className="flex-row flex-wrap items-center gap-x-2.5">
            {scooterName !== null && (
              <AppText variant="caption" className="shrink">
                {scooterName}
              </AppText>
            )}
            {newCellCount > 0 && <IconCaption icon={Hexagon} text={`+${formatNumber(newCellCount)}`} />}
          </View>
        )}
      </View>
    </PressableCard>
  );
}
