import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { AppText } from "../../../components/AppText";
import { Figure } from "../../../components/Figure";
import { joinQuantity } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import { FONT_FAMILIES } from "../../../theme/tokens";
import { useLiveRide } from "../hooks/useLiveRide";
import { useNewCellCount } from "../hooks/useNewCellCount";
import { useSpeedReadout } from "../hooks/useSpeedReadout";
import { RideStateChip } from "./RideStateChip";

const SPEED_FONT = { fontFamily: FONT_FAMILIES.figure, fontSize: 68, lineHeight: 82 };

/** The speed, the state, the distance and the new hexagons, in the place of the tiles. */
export function MapSummary() {
  const { t } = useTranslation("recording");
  const { formatDistance } = useFormatters();
  const speed = useSpeedReadout();
  const distance = useLiveRide(useShallow((ride) => formatDistance(ride.distanceM, 2)));
  const newCellCount = useNewCellCount();
  if (!distance) return null;

  return (
    <View className="flex-row items-center gap-2 rounded-card border border-outline bg-surface px-4 py-2">
      <View accessible aria-label={speed.accessibilityLabel} className="min-w-20 items-center">
        <AppText color={speed.tone} allowFontScaling={false} className="-my-2" style={SPEED_FONT}>
          {speed.text}
        </AppText>
        <AppText variant="label" color="onSurfaceVariant" maxFontSizeMultiplier={1.1}>
          {speed.unit}
        </AppText>
      </View>
      <View className="flex-1 items-end gap-1">
        <RideStateChip />
        <View className="flex-row flex-wrap justify-end gap-x-3">
          <View
            accessible
            aria-label={`${t("metrics.distance", { ns: "common" })}: ${joinQuantity(distance)}`}
          >
            <Figure {...distance} />
          </View>
          {newCellCount > 0 && (
            <View accessible aria-label={t("status.newCells", { count: newCellCount })}>
              <Figure value={`+${newCellCount}`} unit={t("map.newCells")} color="volt" />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
