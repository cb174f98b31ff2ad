import { decodePolyline } from "@kickwatt/core/geo/paths";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { computeRegion } from "../../../components/map/projection";
import { Skeleton } from "../../../components/Skeleton";
import { useServices } from "../../../composition/useServices";
import { useTheme } from "../../../theme/useTheme";
import { useLocalRideResult } from "../api/localRides";
import type { RideSummary } from "../core/rideSummary";

const MAP_HEIGHT = 200;
const MARGIN_FACTOR = 1.4;

export function RouteMap({ ride }: { ride: RideSummary }) {
  const { t } = useTranslation("rides");
  const { MapView } = useServices();
  const { colors } = useTheme();
  const result = useLocalRideResult(ride.id);
  if (result.isPending) return <Skeleton heights={[MAP_HEIGHT]} />;

  const sections = result.data?.sections ?? [decodePolyline(ride.trimmedPolyline ?? "")];
  const region = computeRegion(sections.flat(), MARGIN_FACTOR);
  const polylines = sections.map((coordinates, index) => ({
    id: String(index),
    coordinates,
    colors: coordinates.map(() => colors.primary),
    strokeWidth: 5,
  }));
  return (
    region && (
      <View className="overflow-hidden rounded-card" style={{ height: MAP_HEIGHT }}>
        <MapView accessibilityLabel={t("routeMap")} initialRegion={region} polylines={polylines} />
      </View>
    )
  );
}
