import Pause from "lucide-react-native/icons/pause";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { formatDurationLabel } from "../../../format/quantities";
import type { RideTrack } from "../api/rideTrack";
import { summarizeStops } from "../core/rideStops";
import { IconCaption } from "./IconCaption";

export function StopsCaption({ track }: { track: RideTrack }) {
  const { t } = useTranslation("rides");
  const { count, seconds } = useMemo(() => summarizeStops(track), [track]);
  const text =
    count === 0 ? t("stops.none") : t("stops.summary", { count, duration: formatDurationLabel(seconds) });
  return <IconCaption icon={Pause} text={text} />;
}
