import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { DARK_PALETTE, SPEED_COLORS } from "../../../../theme/tokens";
import { useTheme } from "../../../../theme/useTheme";
import { getSpeedClass } from "../../core/speedClass";
import { getScooterColors } from "./scooterColors";
import { CityScooter, PerformanceScooter, TouringScooter } from "./silhouettes";

const [BLUE, GREEN, , ORANGE] = SPEED_COLORS;

const APPEARANCES = {
  city: { Silhouette: CityScooter, paint: BLUE },
  touring: { Silhouette: TouringScooter, paint: GREEN },
  performance: { Silhouette: PerformanceScooter, paint: ORANGE },
};

interface ScooterArtworkProps {
  ratedTopSpeedKmh: number;
  size: number;
  isLocked?: boolean;
}

/** A scooter of a speed class in front of a hexagon. Decorative: the text beside it names the scooter. */
export function ScooterArtwork({ ratedTopSpeedKmh, size, isLocked = false }: ScooterArtworkProps) {
  const { Silhouette, paint } = APPEARANCES[getSpeedClass(ratedTopSpeedKmh)];
  const colors = getScooterColors(isLocked ? DARK_PALETTE.onSurfaceVariant : paint, useTheme().colors);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M50 2l42 24v48L50 98 8 74V26z"
            fill={colors.backdrop}
            stroke={colors.backdropDetail}
            strokeWidth={1.5}
          />
          <Silhouette {...colors} />
        </G>
      </Svg>
    </View>
  );
}
