import { decodePolyline } from "@kickwatt/core/geo/paths";
import type { Ride } from "@kickwatt/core/schemas/ride";
import MapIcon from "lucide-react-native/icons/map";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { StaleDataNotice } from "../../../components/StaleDataNotice";
import { useFormatters } from "../../../services/useFormatters";
import { useServerRide } from "../../rides/api/rides";
import { ClimbCaption } from "../../rides/components/ClimbCaption";
import { RideStatsCard } from "../../rides/components/RideStatsCard";
import { WeatherAttribution } from "../../rides/components/WeatherAttribution";
import { WeatherCaption } from "../../rides/components/WeatherCaption";
import { useRideTitleFormatter } from "../../../services/useRideTitleFormatter";
import { HighlightLine } from "../../rides/highlights/components/HighlightLine";
import { useOpenInMapApp } from "../../rides/share/hooks/useOpenInMapApp";
import { VoltBar } from "../../volts/components/VoltBar";
import { MissingRouteNote } from "../components/MissingRouteNote";
import { RideOwnerRow } from "../components/RideOwnerRow";
import { SharedRouteMap } from "../components/SharedRouteMap";

/** The whole screen of another rider's ride. */
export function FriendRideScreen({ ride }: { ride: Ride }) {
  const { t } = useTranslation(["rides", "share"]);
  const { formatDayAndTime } = useFormatters();
  const formatRideTitle = useRideTitleFormatter();
  const query = useServerRide(ride.id);
  const openInMapApp = useOpenInMapApp();
  const route = useMemo(() => decodePolyline(ride.trimmedPolyline ?? ""), [ride.trimmedPolyline]);
  const hasRoute = route.length > 0;

  return (
    <Screen>
      <ScreenHeader
        title={formatRideTitle(ride.title, ride.startedAt)}
        subtitle={formatDayAndTime(ride.startedAt)}
      >
        {hasRoute && (
          <IconButton
            color="onSurface"
            icon={MapIcon}
            accessibilityLabel={t("share:mapApp.open")}
            onPress={() => openInMapApp.mutate(route)}
          />
        )}
      </ScreenHeader>
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataNotice query={query} />
        <Card className="gap-2.5">
          <RideOwnerRow ride={ride} />
          <HighlightLine ride={ride} />
          <VoltBar key={ride.id} ride={ride} note={<MissingRouteNote ride={ride} />} />
        </Card>
        {hasRoute && <SharedRouteMap route={route} />}
        <RideStatsCard metrics={ride}>
          <WeatherCaption ride={ride} />
          <ClimbCaption elevGainM={ride.elevGainM} />
        </RideStatsCard>
        {ride.weather && <WeatherAttribution />}
      </ScrollContent>
    </Screen>
  );
}
