import type { BadgeCode, BadgeTier } from "@kickwatt/core/schemas/badge";
import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { useTheme } from "../../../../theme/useTheme";
import { EMBLEMS } from "./emblems";
import { getLockedMedalColors, getMedalColors, type MedalColors } from "./medalColors";

const SIDE_POINTS = "M13 37 1 50l12 13zM87 37l12 13-12 13z";
const DIAGONAL_POINTS =
  "M20 25l5.5-17.5L43 12zM80 25 74.5 7.5 57 12zM20 75l5.5 17.5L43 88zM80 75l-5.5 17.5L57 88z";

/** The tiers differ in outline and star count as well as in colour. */
const TIER_SHAPES: Record<BadgeTier, { starCount: number; pointsPath: string | null }> = {
  bronze: { starCount: 1, pointsPath: null },
  silver: { starCount: 2, pointsPath: SIDE_POINTS },
  gold: { starCount: 3, pointsPath: SIDE_POINTS + DIAGONAL_POINTS },
};

const FIELD_PATH = "M50 14l31 18v36L50 86 19 68V32z";
const STAR_SPACING = 10;

function StarPlate({ starCount, colors }: { starCount: number; colors: MedalColors }) {
  const width = starCount * STAR_SPACING + 9;
  const firstStarX = 50 - ((starCount - 1) * STAR_SPACING) / 2;
  const starPaths = Array.from(
    { length: starCount },
    (_, index) =>
      `M${firstStarX + index * STAR_SPACING} 83.3l1.3 3 3.2.3-2.4 2.1.7 3.2-2.8-1.7-2.8 1.7.7-3.2-2.4-2.1 3.2-.3z`,
  );
  return (
    <>
      <Rect
        x={50 - width / 2}
        y={80.5}
        width={width}
        height={15}
        rx={7.5}
        fill={colors.enamel}
        stroke={colors.metal}
        strokeWidth={2}
      />
      <Path d={starPaths.join("")} fill={colors.highlight} />
    </>
  );
}

interface BadgeArtworkProps {
  code: BadgeCode;
  tier: BadgeTier;
  size: number;
  isLocked?: boolean;
}

/** A hexagonal medal. Decorative: the text beside it names the badge. */
export function BadgeArtwork({ code, tier, size, isLocked = false }: BadgeArtworkProps) {
  const theme = useTheme();
  const colors = isLocked ? getLockedMedalColors(theme.colors) : getMedalColors(code, tier);
  const { starCount, pointsPath } = TIER_SHAPES[tier];
  const Emblem = EMBLEMS[code];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {pointsPath !== null && <Path d={pointsPath} fill={colors.shade} />}
          <Path
            d="M50 6l38 22v44L50 94 12 72V28z"
            fill={colors.metal}
            stroke={colors.shade}
            strokeWidth={1.5}
          />
          <Path d="M50 7v43L13 28.5z" fill={colors.highlight} />
          <Path d="M50 94V50l38 22z" fill={colors.shade} />
          <Path d={FIELD_PATH} fill={colors.enamel} />
          <Emblem {...colors} />
          <Path d={FIELD_PATH} stroke={colors.enamel} strokeWidth={2.5} />
          <StarPlate starCount={starCount} colors={colors} />
        </G>
      </Svg>
    </View>
  );
}
