import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import RouteOff from "lucide-react-native/icons/route-off";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Card } from "../../../components/Card";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { ListRow } from "../../../components/ListRow";
import { RouteThumbnail } from "../../../components/map/RouteThumbnail";
import { Notice } from "../../../components/Notice";
import { Skeleton } from "../../../components/Skeleton";
import type { RideSummary } from "../../../services/localRides/localRide";
import { useTheme } from "../../../theme/useTheme";
import { useRideTrack } from "../api/rideTrack";
import { hasRoute } from "../core/routeShapes";
import { CursorMapFrame } from "./CursorMapFrame";
import { RouteMap } from "./RouteMap";
import { SpeedLegend } from "./SpeedLegend";

const MIN_MAP_HEIGHT = 232;
const WINDOW_HEIGHT_FRACTION = 0.32;

/** The report's map, which opens the full-screen one. Without the ride's points it shows the trimmed route. */
export function RouteCard({ ride }: { ride: RideSummary }) {
  const { t } = useTranslation(["rides", "common"]);
  const { colors } = useTheme();
  const { data: track, isError, refetch } = useRideTrack(ride);
  const { height: windowHeight } = useWindowDimensions();
  const mapHeight = Math.max(MIN_MAP_HEIGHT, Math.round(windowHeight * WINDOW_HEIGHT_FRACTION));

  if (!hasRoute(ride, track)) {
    return (
      <Card>
        <ListRow
          leading={<HexagonIcon icon={RouteOff} tone="onSurfaceVariant" size={44} />}
          title={t("map.noRoute")}
        />
      </Card>
    );
  }
  if (isError) {
    return (
      <>
        <Notice
          icon={CloudOff}
          tone="onSurfaceVariant"
          message={t("map.trackUnavailable")}
          action={{ label: t("common:retry"), onPress: refetch }}
        />
        {ride.trimmedPolyline !== null && (
          <Card>
            <RouteThumbnail trimmedPolyline={ride.trimmedPolyline} width={324} height={160} />
          </Card>
        )}
      </>
    );
  }
  if (!track) return <Skeleton heights={[mapHeight]} />;

  return (
    <CursorMapFrame>
      <Pressable
        role="button"
        aria-label={t("map.expand")}
        onPress={() => router.push(`/rides/${ride.id}/map`)}
        className="overflow-hidden rounded-card border border-outline active:opacity-80"
      >
        <View style={{ height: mapHeight, pointerEvents: "none" }}>
          <RouteMap track={track} mode="static" />
          <View className="absolute right-2.5 top-2.5 rounded-full bg-surface p-2">
            <Maximize2 size={16} color={colors.onSurface} />
          </View>
          {track.sections.length > 0 && (
            <View className="absolute bottom-2 right-2.5 rounded-full bg-surface px-2.5 py-0.5">
              <SpeedLegend topSpeedKmh={track.metrics.topSpeedKmh} />
            </View>
          )}
        </View>
      </Pressable>
    </CursorMapFrame>
  );
}
