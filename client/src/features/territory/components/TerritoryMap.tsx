import type { Territory } from "@kickwatt/core/schemas/territory";
import { createHeatMapQuery } from "@kickwatt/core/territory/heatMap";
import Focus from "lucide-react-native/icons/focus";
import MapPin from "lucide-react-native/icons/map-pin";
import { useMemo, useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../../../components/Chip";
import { IconButton } from "../../../components/IconButton";
import { useLayoutSize } from "../../../components/useLayoutSize";
import { useProfile } from "../../../services/useRider";
import { useServices } from "../../../services/useServices";
import { useTheme } from "../../../theme/useTheme";
import { useHeatMap } from "../api/territory";
import { createFocusViewport } from "../core/mapFocus";
import { useHeatPolygons } from "../hooks/useHeatPolygons";
import { useTerritoryPolygons } from "../hooks/useTerritoryPolygons";
import { HeatMapLegend } from "./HeatMapLegend";

interface TerritoryMapProps {
  territory: Territory;
  /** The cell that the map opens on. */
  focusCellId: string;
  isHeatMapOn: boolean;
  /** Covers the bottom of the map. */
  card: ReactNode;
}

/** children are notices, shown at the top of the map. */
export function TerritoryMap({
  territory,
  focusCellId,
  isHeatMapOn,
  card,
  children,
}: PropsWithChildren<TerritoryMapProps>) {
  const { t } = useTranslation("territory");
  const { MapView } = useServices();
  const { city } = useProfile();
  const { colors } = useTheme();
  const [targetRegion, setTargetRegion] = useState(() => createFocusViewport(focusCellId));
  const [visibleRegion, setVisibleRegion] = useState(targetRegion);
  const cardLayout = useLayoutSize();

  const heatMapArea = createHeatMapQuery(visibleRegion);
  const heatMapQuery = useHeatMap(isHeatMapOn ? heatMapArea : null);
  const heatPolygons = useHeatPolygons(heatMapQuery.data);
  const territoryPolygons = useTerritoryPolygons(territory, visibleRegion, isHeatMapOn);
  const polygons = useMemo(() => [...heatPolygons, ...territoryPolygons], [heatPolygons, territoryPolygons]);

  const hasCells = territory.cellCount > 0;
  const cityMarker = {
    id: "city",
    coordinate: targetRegion.centre,
    title: city,
    fillColor: colors.background,
    strokeColor: colors.primary,
  };

  return (
    <View className="flex-1">
      <MapView
        accessibilityLabel={t("map")}
        isInteractive
        initialRegion={targetRegion}
        targetRegion={targetRegion}
        onRegionChange={setVisibleRegion}
        polygons={polygons}
        markers={hasCells ? undefined : [cityMarker]}
        bottomInset={cardLayout.size?.height}
      />
      <View pointerEvents="box-none" className="absolute inset-0 gap-2 px-4 pt-4">
        {children}
        {!hasCells && (
          <View className="max-w-full self-center">
            <Chip icon={MapPin} label={t("empty.status", { city })} />
          </View>
        )}
        {isHeatMapOn && <HeatMapLegend query={heatMapQuery} isAreaTooLarge={heatMapArea === null} />}
        <View className="mt-auto self-end rounded-full border border-outline bg-surface">
          <IconButton
            color="onSurface"
            icon={Focus}
            accessibilityLabel={t(hasCells ? "showLatest" : "showCity")}
            onPress={() => setTargetRegion(createFocusViewport(focusCellId))}
          />
        </View>
        <View onLayout={cardLayout.onLayout} className="pb-4">
          {card}
        </View>
      </View>
    </View>
  );
}
