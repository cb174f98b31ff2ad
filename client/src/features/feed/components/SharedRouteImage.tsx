import type { Ride } from "@kickwatt/core/schemas/ride";
import Lock from "lucide-react-native/icons/lock";
import RouteOff from "lucide-react-native/icons/route-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { RouteThumbnail } from "../../../components/map/RouteThumbnail";
import { useTheme } from "../../../theme/useTheme";

/** The trimmed route, or the reason why there is none. */
export function SharedRouteImage({ ride }: { ride: Ride }) {
  const { t } = useTranslation("feed");
  const { colors } = useTheme();
  const hasRoute = ride.trimmedPolyline !== null;
  const Icon = ride.isRouteHidden ? Lock : RouteOff;
  return (
    <RouteThumbnail trimmedPolyline={ride.trimmedPolyline} width={324} height={hasRoute ? 120 : 92}>
      {!hasRoute && (
        <View className="items-center gap-1.5 px-4">
          <Icon size={20} color={colors.onSurfaceVariant} />
          <AppText variant="caption" className="text-center">
            {t(ride.isRouteHidden ? "route.hidden" : "route.tooShort")}
          </AppText>
        </View>
      )}
    </RouteThumbnail>
  );
}
