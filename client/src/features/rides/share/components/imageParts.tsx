import { useTranslation } from "react-i18next";
import { Defs, G, Path, RadialGradient, Rect, Stop, Text, TSpan } from "react-native-svg";
import { HexagonGrid } from "../../../../components/map/HexagonGrid";
import type { Quantity } from "../../../../format/quantities";
import { FONT_FAMILIES, PALETTES } from "../../../../theme/tokens";
import type { ImageLayout } from "../core/imageLayouts";

/** The image looks the same whatever the rider's theme. */
export const COLORS = PALETTES.dark;
export const CAPTION_STYLE = {
  fontFamily: FONT_FAMILIES.regular,
  fontSize: 34,
  fill: COLORS.onSurfaceVariant,
};
export const MARK_SIZE = 100;
const HEXAGON_PATH = "M50 4 90 27v46L50 96 10 73V27z";
const COUNT_HEXAGON_SCALE = 1.5;

export function KickwattMark({ x, y, scale = 1 }: { x: number; y: number; scale?: number }) {
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={COLORS.primary}
      stroke={COLORS.primary}
      strokeLinejoin="round"
    >
      <Path d={HEXAGON_PATH} fillOpacity={0.15} strokeWidth={5} />
      <Path d="M54 27 33 54h15l-2 19 21-27H52z" strokeWidth={3} />
    </G>
  );
}

export function ImageFigure({
  x,
  y,
  fontSize,
  value,
  unit,
}: Quantity & { x: number; y: number; fontSize: number }) {
  return (
    <Text x={x} y={y} fontFamily={FONT_FAMILIES.figure} fontSize={fontSize} fill={COLORS.onSurface}>
      <TSpan>{value}</TSpan>
      {unit ? (
        <TSpan
          dx={fontSize * 0.1}
          fontFamily={FONT_FAMILIES.semibold}
          fontSize={fontSize * 0.38}
          fill={COLORS.primary}
        >
          {unit}
        </TSpan>
      ) : null}
    </Text>
  );
}

/** A honeycomb that fades out around the route. */
export function ImageBackground({ width, height, routeTop, routeHeight }: ImageLayout) {
  return (
    <>
      <Defs>
        <RadialGradient
          id="shareVignette"
          gradientUnits="userSpaceOnUse"
          cx={width / 2}
          cy={routeTop + routeHeight / 2}
          r={width * 0.72}
        >
          <Stop offset={0.2} stopColor={COLORS.background} stopOpacity={0} />
          <Stop offset={1} stopColor={COLORS.background} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill={COLORS.surface} />
      <HexagonGrid width={width} height={height} color={COLORS.outline} radius={72} />
      <Rect width={width} height={height} fill="url(#shareVignette)" />
    </>
  );
}

/** A hexagon with count inside, centred on x above a label whose baseline is y. */
export function NewHexagonCount({ x, y, count }: { x: number; y: number; count: number }) {
  const { t } = useTranslation("share");
  const size = MARK_SIZE * COUNT_HEXAGON_SCALE;
  const top = y - 36 - size;
  const countLabel = `+${count}`;
  const fontSize = Math.min(60, 190 / countLabel.length);
  return (
    <>
      <Path
        d={HEXAGON_PATH}
        transform={`translate(${x - size / 2} ${top}) scale(${COUNT_HEXAGON_SCALE})`}
        fill={COLORS.surface}
        stroke={COLORS.primary}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Text
        x={x}
        y={top + size / 2 + fontSize * 0.35}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.figure}
        fontSize={fontSize}
        fill={COLORS.onSurface}
      >
        {countLabel}
      </Text>
      <Text {...CAPTION_STYLE} x={x} y={y} textAnchor="middle">
        {t("image.newHexagons", { count })}
      </Text>
    </>
  );
}
