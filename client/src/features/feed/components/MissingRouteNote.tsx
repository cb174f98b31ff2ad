import type { Ride } from "@kickwatt/core/schemas/ride";
import Lock from "lucide-react-native/icons/lock";
import RouteOff from "lucide-react-native/icons/route-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useTheme } from "../../../theme/useTheme";

interface MissingRouteNoteProps {
  ride: Ride;
  /** Set where the rider is known to follow the ride's owner. */
  isOwnerFollowed?: boolean;
}

/** Says how to get a hidden route, or that the route is too short to share. Renders nothing for a ride with a route. */
export function MissingRouteNote({ ride, isOwnerFollowed }: MissingRouteNoteProps) {
  const { t } = useTranslation("feed");
  const { colors } = useTheme();
  if (ride.trimmedPolyline !== null) return null;

  const Icon = ride.isRouteHidden ? Lock : RouteOff;
  const hiddenMessage = t(isOwnerFollowed ? "route.needsFollowBack" : "route.needsFollows", {
    handle: ride.ownerHandle,
  });
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon size={14} color={colors.onSurfaceVariant} />
      <AppText variant="caption" className="flex-1">
        {ride.isRouteHidden ? hiddenMessage : t("route.tooShort")}
      </AppText>
    </View>
  );
}
