import Svg, { Path, Rect, Text } from "react-native-svg";
import { FONT_FAMILIES, PALETTES } from "../../../theme/tokens";
import type { Settings } from "../../../services/settings/settings";

const GAUGE_STROKE = { fill: "none", strokeWidth: 5, strokeLinecap: "round" } as const;
const DIGIT_STYLE = { fontFamily: FONT_FAMILIES.figure, fontSize: 19 };

/** A miniature Ride screen. For "system", the left half is light and the right half dark. */
export function ThemePreview({ theme }: { theme: Settings["theme"] }) {
  const left = PALETTES[theme === "system" ? "light" : theme];
  const right = PALETTES[theme === "system" ? "dark" : theme];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 72 72" preserveAspectRatio="xMidYMid slice">
      <Rect width={72} height={72} fill={right.background} />
      <Rect width={36} height={72} fill={left.background} />
      <Path d="M36 14a18 18 0 0 1 15.6 27" stroke={right.track} {...GAUGE_STROKE} />
      <Path d="M20.4 41A18 18 0 0 1 36 14" stroke={left.primary} {...GAUGE_STROKE} />
      <Text x={35.5} y={40} textAnchor="end" fill={left.onSurface} {...DIGIT_STYLE}>
        2
      </Text>
      <Text x={36.5} y={40} fill={right.onSurface} {...DIGIT_STYLE}>
        0
      </Text>
      <Rect x={13} y={50} width={20} height={11} rx={4} fill={left.surface} stroke={left.outline} />
      <Rect x={39} y={50} width={20} height={11} rx={4} fill={right.surface} stroke={right.outline} />
    </Svg>
  );
}
