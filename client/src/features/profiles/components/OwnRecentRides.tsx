import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { SectionHeader } from "../../../components/SectionHeader";
import { Skeleton } from "../../../components/Skeleton";
import { RideRow } from "../../rides/components/RideRow";
import { useOwnRides } from "../../rides/hooks/useOwnRides";
import { NoRecentRidesCard } from "./NoRecentRidesCard";

const RIDE_COUNT = 2;

/** The rider's latest rides, pending ones included. The profile around it shows the offline notice. */
export function OwnRecentRides() {
  const { t } = useTranslation("profiles");
  const { rides, serverRidesById, query } = useOwnRides();
  return (
    <>
      <SectionHeader
        title={t("profile.recentRides")}
        action={{ label: t("profile.allRides"), onPress: () => router.push("/rides") }}
      />
      {rides.slice(0, RIDE_COUNT).map((ride) => (
        <RideRow key={ride.id} ride={ride} serverRide={serverRidesById.get(ride.id) ?? null} />
      ))}
      {rides.length === 0 && query.isPending && <Skeleton heights={[100]} />}
      {rides.length === 0 && query.data && <NoRecentRidesCard />}
    </>
  );
}
