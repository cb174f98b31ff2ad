import { useId } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { AppText } from "../../../components/AppText";
import { useFormatters } from "../../../services/useFormatters";
import { SPEED_COLOR_STOPS } from "../core/speedPolylines";

const BAR_SIZE = { width: 80, height: 6 };

export function SpeedLegend({ topSpeedKmh }: { topSpeedKmh: number }) {
  const { t } = useTranslation("rides");
  const topSpeed = useFormatters().formatSpeedLabel(topSpeedKmh, 0);
  const gradientId = useId();
  return (
    <View accessible aria-label={t("map.legend", { topSpeed })} className="flex-row items-center gap-1.5">
      <AppText variant="caption" color="onSurface">
        0
      </AppText>
      <Svg {...BAR_SIZE}>
        <Defs>
          <LinearGradient id={gradientId}>
            {SPEED_COLOR_STOPS.map(({ color, offset }) => (
              <Stop key={color} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect {...BAR_SIZE} rx={BAR_SIZE.height / 2} fill={`url(#${gradientId})`} />
      </Svg>
      <AppText variant="caption" color="onSurface">
        {topSpeed}
      </AppText>
    </View>
  );
}
