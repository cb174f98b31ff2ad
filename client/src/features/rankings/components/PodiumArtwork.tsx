import type { BadgeTier } from "@kickwatt/core/schemas/badge";
import Svg, { Circle, G, Path } from "react-native-svg";
import type { MetalColors } from "../../achievements/components/artwork/medalColors";

/** The left half of a wreath, from the bottom up: each leaf's x, y and rotation in degrees. */
const LEAVES = [
  [41, 93, -78],
  [29, 88, -72],
  [18.5, 80, -56],
  [11, 69, -38],
  [7.5, 56, -20],
  [7.5, 43, -4],
  [11, 31, 16],
] as const;

/** The ranks differ in their wreath as well as in colour. */
const LEAF_COUNTS: Record<BadgeTier, number> = { gold: 7, silver: 5, bronze: 3 };

function Branch({ leafCount, colors }: { leafCount: number; colors: MetalColors }) {
  return LEAVES.slice(0, leafCount).map(([x, y, rotation]) => (
    <G key={y} transform={`translate(${x} ${y}) rotate(${rotation})`}>
      <Path d="M0 8Q-8 0 0-9 8 0 0 8z" fill={colors.metal} />
      <Path d="M0 8Q-8 0 0-9z" fill={colors.shade} />
    </G>
  ));
}

interface MedalFrameProps {
  tier: BadgeTier | undefined;
  colors: MetalColors;
  height: number;
}

/** A hexagonal medal in a wreath. Its centre is left for an avatar. */
export function MedalFrame({ tier, colors, height }: MedalFrameProps) {
  const leafCount = tier ? LEAF_COUNTS[tier] : 0;
  return (
    <Svg width={height * 1.1} height={height} viewBox="0 0 110 100">
      <Branch leafCount={leafCount} colors={colors} />
      <G transform="translate(110 0) scale(-1 1)">
        <Branch leafCount={leafCount} colors={colors} />
      </G>
      <Path d="M55 9l35.5 20.5v41L55 91 19.5 70.5v-41z" fill={colors.metal} />
      <Path d="M55 9v41L19.5 29.5z" fill={colors.highlight} />
      <Path d="M55 91V50l35.5 20.5z" fill={colors.shade} />
      <Path
        d="M55 9l35.5 20.5v41L55 91 19.5 70.5v-41z"
        fill="none"
        stroke={colors.shade}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Circle cx={55} cy={50} r={30.5} fill={colors.shade} />
    </Svg>
  );
}

/** A hexagonal column, lit from the left, as wide as its parent. */
export function Pedestal({ colors, height }: { colors: MetalColors; height: number }) {
  const sideHeight = height - 18;
  return (
    <Svg width="100%" height={height} viewBox={`0 0 100 ${height}`} preserveAspectRatio="none">
      <Path d={`M0 9h100v${sideHeight}l-20 9H20l-20-9z`} fill={colors.metal} />
      <Path d={`M0 9l20 9v${sideHeight}l-20-9z`} fill={colors.highlight} fillOpacity={0.45} />
      <Path d={`M100 9l-20 9v${sideHeight}l20-9z`} fill={colors.shade} />
      <Path d={`M0 ${height - 14}l20 9h60l20-9v5l-20 9H20l-20-9z`} fill={colors.shade} fillOpacity={0.6} />
      <Path d="M20 0h60l20 9-20 9H20L0 9z" fill={colors.metal} />
      <Path d="M21 1.5h58L96.5 9 79.5 18h-59L3.5 9z" fill={colors.highlight} />
    </Svg>
  );
}
