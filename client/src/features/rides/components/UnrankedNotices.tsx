import CalendarX from "lucide-react-native/icons/calendar-x";
import Gauge from "lucide-react-native/icons/gauge";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { useFormatters } from "../../../services/useFormatters";
import { useEditAction } from "../edit/hooks/useEditAction";
import type { OwnRide } from "../hooks/useRideLookup";

/** Says why a verified ride is missing from some or all leaderboards. */
export function UnrankedNotices({ ride, serverRide }: OwnRide) {
  const { t } = useTranslation("rides");
  const { formatSpeedLabel } = useFormatters();
  const editAction = useEditAction({ ride, serverRide });
  if (ride.status !== "verified" || serverRide?.status !== "verified") return null;

  if (serverRide.unrankedReason !== null) {
    return (
      <Notice
        icon={Gauge}
        tone="warning"
        title={t("averageSpeedUnranked.title")}
        message={t("averageSpeedUnranked.message", { speed: formatSpeedLabel(serverRide.avgSpeedKmh) })}
        action={editAction}
      />
    );
  }
  return (
    <>
      {!serverRide.isTopSpeedRanked && (
        <Notice
          icon={Gauge}
          tone="warning"
          title={t("topSpeedUnranked.title")}
          message={t("topSpeedUnranked.message", { topSpeed: formatSpeedLabel(serverRide.topSpeedKmh) })}
          action={editAction}
        />
      )}
      {!serverRide.isSeasonRanked && (
        <Notice
          icon={CalendarX}
          tone="warning"
          title={t("seasonUnranked.title")}
          message={t("seasonUnranked.message")}
        />
      )}
    </>
  );
}
