import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { FriendRideScreen } from "../../feed/screens/FriendRideScreen";
import { useRideLookup } from "../hooks/useRideLookup";
import { OwnRideScreen } from "./OwnRideScreen";
import { RideFallbackScreen } from "./RideFallbackScreen";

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
