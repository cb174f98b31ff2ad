import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import { createViewport } from "@kickwatt/core/territory/viewport";
import Radar from "lucide-react-native/icons/radar";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { AppText } from "../../../components/AppText";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { useServices } from "../../../services/useServices";
import { useTheme } from "../../../theme/useTheme";
import type { LiveRide } from "../core/liveRide";
import { RideTrail } from "../core/RideTrail";
import { useCellPolygons } from "../hooks/useCellPolygons";
import { useLiveRide } from "../hooks/useLiveRide";

/** Across the map's shorter side: about four hexagons. */
const MAP_EXTENT_M = 1200;

interface FollowingMapProps extends Pick<LiveRide, "sections" | "crossedCellIds"> {
  position: Coordinate;
  bottomInset: number;
}

function FollowingMap({ position, sections, crossedCellIds, bottomInset }: FollowingMapProps) {
  const { t } = useTranslation("recording", { keyPrefix: "map" });
  const { colors } = useTheme();
  const { MapView } = useServices();
  const region = createViewport(position, MAP_EXTENT_M, MAP_EXTENT_M);
  const [initialRegion] = useState(region);
  const [trail] = useState(() => new RideTrail(position));
  const polygons = useCellPolygons(position, crossedCellIds);
  const polylines = trail.listPaths(sections, position).map(({ id, coordinates }) => ({
    id,
    coordinates,
    colors: coordinates.map(() => colors.onSurface),
    strokeWidth: 5,
  }));
  const riderMarker = {
    id: "rider",
    coordinate: position,
    title: t("position"),
    fillColor: colors.info,
    strokeColor: colors.onSurface,
  };

  return (
    <MapView
      accessibilityLabel={t("label")}
      initialRegion={initialRegion}
      targetRegion={region}
      bottomInset={bottomInset}
      polygons={polygons}
      polylines={polylines}
      markers={[riderMarker]}
    />
  );
}

/** Follows the rider, and renders once for each fix. bottomInset is the height of the views that cover its lower edge. */
export const LiveMap = memo(function LiveMap({ bottomInset = 0 }: { bottomInset?: number }) {
  const { t } = useTranslation("recording", { keyPrefix: "map" });
  const ride = useLiveRide(
    useShallow(
      ({ position, sections, crossedCellIds }) => position && { position, sections, crossedCellIds },
    ),
  );
  if (ride) return <FollowingMap {...ride} bottomInset={bottomInset} />;
  return (
    <View
      className="flex-1 items-center justify-center gap-3 px-6"
      style={{ paddingBottom: bottomInset / 2 }}
    >
      <HexagonIcon icon={Radar} size={80} />
      <AppText color="onSurfaceVariant" className="text-center">
        {t("searching")}
      </AppText>
    </View>
  );
});
