import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { FriendRideScreen } from "../features/feed/screens/FriendRideScreen";
import { useRideLookup } from "../features/rides/hooks/useRideLookup";
import { OwnRideScreen } from "../features/rides/screens/OwnRideScreen";
import { RideFallbackScreen } from "../features/rides/screens/RideFallbackScreen";

export function RideReportScreen() {
  const { t } = useTranslation("rides");
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useRideLookup(id);

  if (lookup.status === "own") {
    return <OwnRideScreen key={id} ride={lookup.ride} serverRide={lookup.serverRide} />;
  }
  if (lookup.status === "otherRider") return <FriendRideScreen ride={lookup.ride} />;
  return <RideFallbackScreen title={t("report")} lookup={lookup} />;
}
