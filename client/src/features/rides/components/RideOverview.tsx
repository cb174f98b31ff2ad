import { useRideTrack } from "../api/rideTrack";
import { EditRefusalNotice } from "../edit/components/EditRefusalNotice";
import type { OwnRide } from "../hooks/useRideLookup";
import { ClimbCaption } from "./ClimbCaption";
import { ElevationCard } from "./ElevationCard";
import { ExcludedPartsNotice, GapNotices } from "./MeasurementNotices";
import { RideDetailsCard } from "./RideDetailsCard";
import { RideRewardsCard } from "./RideRewardsCard";
import { RideStatsCard } from "./RideStatsCard";
import { RouteCard } from "./RouteCard";
import { SplitsCard } from "./SplitsCard";
import { StopsCaption } from "./StopsCaption";
import { TrailingWalkNotice } from "./TrailingWalkNotice";
import { UnrankedNotices } from "./UnrankedNotices";
import { UploadStatusNotice } from "./UploadStatusNotice";
import { WeatherAttribution } from "./WeatherAttribution";
import { WeatherCaption } from "./WeatherCaption";

export function RideOverview(ownRide: OwnRide) {
  const { ride, serverRide } = ownRide;
  const { data: track, isError } = useRideTrack(ride);
  const hasCountedRoute = track !== undefined && track.measuredDistanceM > 0;

  return (
    <>
      <EditRefusalNotice rideId={ride.id} />
      <UploadStatusNotice {...ownRide} />
      <RouteCard ride={ride} />
      <RideStatsCard metrics={ride.metrics} status={ride.status}>
        <WeatherCaption
          ride={serverRide ?? { weather: null, endedAt: new Date(ride.endedAtMs).toISOString() }}
        />
        {hasCountedRoute && <StopsCaption track={track} />}
        {isError && <ClimbCaption elevGainM={ride.metrics.elevGainM} />}
      </RideStatsCard>
      {track && <ExcludedPartsNotice {...ownRide} parts={track.excludedParts} />}
      {track && <TrailingWalkNotice {...ownRide} track={track} />}
      {track && <GapNotices gaps={track.gaps} />}
      <UnrankedNotices {...ownRide} />
      {serverRide?.status === "verified" && (
        <RideRewardsCard ride={{ ...serverRide, isHiddenFromOthers: ride.isHiddenFromOthers }} />
      )}
      {hasCountedRoute && <ElevationCard track={track} />}
      {track && <SplitsCard track={track} />}
      <RideDetailsCard {...ownRide} />
      {serverRide?.weather && <WeatherAttribution />}
    </>
  );
}
