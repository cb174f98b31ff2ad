import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { computeRegion } from "../../../components/map/projection";
import { useServices } from "../../../services/useServices";
import { useTheme } from "../../../theme/useTheme";

const MAP_ASPECT_RATIO = 1.2;
const MARGIN_FACTOR = 1.4;

export function SharedRouteMap({ route }: { route: Coordinate[] }) {
  const { t } = useTranslation("feed");
  const { MapView } = useServices();
  const { colors } = useTheme();
  const region = computeRegion(route, MARGIN_FACTOR);
  if (!region) return null;

  const polyline = {
    id: "route",
    coordinates: route,
    colors: route.map(() => colors.primary),
    strokeWidth: 5,
  };
  return (
    <View className="gap-2">
      <View className="overflow-hidden rounded-card" style={{ aspectRatio: MAP_ASPECT_RATIO }}>
        <MapView accessibilityLabel={t("route.map")} initialRegion={region} polylines={[polyline]} />
      </View>
      <View className="flex-row items-center justify-center gap-1.5">
        <ShieldCheck size={16} color={colors.onSurfaceVariant} />
        <AppText variant="caption" className="shrink">
          {t("route.trimmed")}
        </AppText>
      </View>
    </View>
  );
}
