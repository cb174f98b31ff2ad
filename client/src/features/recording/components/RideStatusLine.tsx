import Milestone from "lucide-react-native/icons/milestone";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Chip } from "../../../components/Chip";
import { formatDuration } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import { useExceededSpeedAlert } from "../hooks/useExceededSpeedAlert";
import { useLiveRide } from "../hooks/useLiveRide";
import { useNewCellCount } from "../hooks/useNewCellCount";

/** The status message with the highest priority, under the speed. Plain text would be unreadable on the map. */
export function RideStatusLine({ hasChipsOnly = false }: { hasChipsOnly?: boolean }) {
  const { t } = useTranslation("recording");
  const { units, formatSpeedLabel } = useFormatters();
  const exceededLimitKmh = useExceededSpeedAlert();
  const newCellCount = useNewCellCount();
  const split = useLiveRide((ride) => ride.recentSplits[units]);
  const interruption = useLiveRide(({ state, gpsState, idleSeconds }) => {
    if (state !== "recording") return t(`status.${state}`, { duration: formatDuration(idleSeconds) });
    return gpsState === "good" ? null : t(`status.${gpsState}`);
  });

  if (!interruption && exceededLimitKmh !== null) {
    const label = t("status.speedAlert", { limit: formatSpeedLabel(exceededLimitKmh, 0) });
    return <Chip size="large" tone="error" icon={TriangleAlert} label={label} />;
  }
  if (!interruption && split) {
    const label = t(`split.${units}`, { number: split.index + 1, time: formatDuration(split.seconds) });
    return <Chip size="large" tone="volt" icon={Milestone} label={label} />;
  }
  if (hasChipsOnly) return null;
  const progress = newCellCount > 0 ? t("status.newCells", { count: newCellCount }) : t("status.good");
  return (
    <AppText
      color="onSurfaceVariant"
      maxFontSizeMultiplier={1.3}
      className="text-center"
      style={{ fontVariant: ["tabular-nums"] }}
    >
      {interruption ?? progress}
    </AppText>
  );
}
