import { router } from "expo-router";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { AppText } from "../../../components/AppText";
import { formatDuration } from "../../../format/quantities";
import { useFormatters } from "../../../format/useFormatters";
import { useTheme } from "../../../theme/useTheme";
import { useLiveRide } from "../hooks/useLiveRide";
import { RideStateChip } from "./RideStateChip";

/** Shows the running ride above the tabs and leads back to it. */
export function RunningRideBar() {
  const { t } = useTranslation("recording");
  const { colors } = useTheme();
  const { formatDistanceLabel } = useFormatters();
  const summary = useLiveRide(
    (ride) => `${formatDistanceLabel(ride.distanceM, 2)} · ${formatDuration(ride.elapsedSeconds)}`,
  );
  if (summary === null) return null;

  return (
    <Pressable
      role="button"
      aria-label={t("openRunningRide")}
      onPress={() => router.navigate("/ride")}
      className="min-h-16 flex-row items-center gap-3 border-b border-outline px-4 active:opacity-70"
    >
      <RideStateChip />
      <AppText variant="strong" className="flex-1 text-right" style={{ fontVariant: ["tabular-nums"] }}>
        {summary}
      </AppText>
      <ChevronUp size={22} color={colors.onSurfaceVariant} />
    </Pressable>
  );
}
