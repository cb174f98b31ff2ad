import type { Ride } from "@kickwatt/core/schemas/ride";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { StaleDataNotice } from "../../../components/StaleDataNotice";
import { useFormatters } from "../../../format/useFormatters";
import { useServerRide } from "../../rides/api/rides";
import { RideStatsCard } from "../../rides/components/RideStatsCard";
import { getTimeOfDay } from "../../rides/core/rideSummary";
import { VoltBar } from "../../volts/components/VoltBar";
import { RideOwnerRow } from "../components/RideOwnerRow";
import { SharedRouteImage } from "../components/SharedRouteImage";
import { SharedRouteMap } from "../components/SharedRouteMap";

/** The whole screen of another rider's ride. */
export function FriendRideScreen({ ride }: { ride: Ride }) {
  const { t } = useTranslation("rides");
  const { formatDayAndTime } = useFormatters();
  const query = useServerRide(ride.id);

  return (
    <Screen>
      <ScreenHeader
        title={t(`title.${getTimeOfDay(Date.parse(ride.startedAt))}`)}
        subtitle={formatDayAndTime(ride.startedAt)}
      />
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataNotice query={query} />
        <Card className="gap-2.5">
          <RideOwnerRow ride={ride} />
          <VoltBar ride={ride} />
        </Card>
        {ride.trimmedPolyline === null ? (
          <Card>
            <SharedRouteImage ride={ride} />
          </Card>
        ) : (
          <SharedRouteMap trimmedPolyline={ride.trimmedPolyline} />
        )}
        <RideStatsCard metrics={ride} />
      </ScrollContent>
    </Screen>
  );
}
