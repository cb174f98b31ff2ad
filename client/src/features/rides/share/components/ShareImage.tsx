import { decodePolyline } from "@kickwatt/core/geo/paths";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Defs, G, Line, Path, RadialGradient, Rect, Stop, Text, TSpan } from "react-native-svg";
import { HexagonGrid } from "../../../../components/map/HexagonGrid";
import { TrimmedRouteLine } from "../../../../components/map/TrimmedRouteLine";
import { useProfile } from "../../../../services/useRider";
import { formatDuration, type Quantity } from "../../../../format/quantities";
import type { RideSummary } from "../../../../services/localRides/localRide";
import { useFormatters } from "../../../../services/useFormatters";
import { FONT_FAMILIES, PALETTES } from "../../../../theme/tokens";
import { useRideTitleFormatter } from "../../../../services/useRideTitleFormatter";
import type { ImageLayout } from "../core/imageLayouts";

/** The image looks the same whatever the rider's theme. */
const COLORS = PALETTES.dark;
const CAPTION_STYLE = { fontFamily: FONT_FAMILIES.regular, fontSize: 34, fill: COLORS.onSurfaceVariant };
const MARK_SIZE = 100;

function KickwattMark({ x, y, scale = 1 }: { x: number; y: number; scale?: number }) {
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={COLORS.primary}
      stroke={COLORS.primary}
      strokeLinejoin="round"
    >
      <Path d="M50 4 90 27v46L50 96 10 73V27z" fillOpacity={0.15} strokeWidth={5} />
      <Path d="M54 27 33 54h15l-2 19 21-27H52z" strokeWidth={3} />
    </G>
  );
}

function ImageFigure({ x, y, fontSize, value, unit }: Quantity & { x: number; y: number; fontSize: number }) {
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
function ImageBackground({ width, height, routeTop, routeHeight }: ImageLayout) {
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

/** A ride's trimmed route and figures. It fills its parent, which has the ratio of layout. */
export function ShareImage({ ride, layout }: { ride: RideSummary; layout: ImageLayout }) {
  const { t } = useTranslation(["common", "rides"]);
  const { handle } = useProfile();
  const { formatDate, formatDistance, formatSpeed } = useFormatters();
  const formatRideTitle = useRideTitleFormatter();
  const route = useMemo(() => decodePolyline(ride.trimmedPolyline ?? ""), [ride.trimmedPolyline]);
  const {
    width,
    height,
    margin,
    headerTop,
    routeTop,
    routeHeight,
    distanceBaseline,
    distanceFontSize,
    statsBaseline,
  } = layout;
  const stats = [
    { label: t("metrics.movingTime"), value: formatDuration(ride.metrics.movingSeconds) },
    { label: t("rides:averageSpeed"), ...formatSpeed(ride.metrics.avgSpeedKmh) },
    { label: t("metrics.topSpeed"), ...formatSpeed(ride.metrics.topSpeedKmh) },
  ];
  const columnWidth = (width - margin) / stats.length;
  const dividerY = statsBaseline - 102;

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <ImageBackground {...layout} />
      <KickwattMark x={margin - 10} y={headerTop} />
      <Text
        x={margin + MARK_SIZE + 4}
        y={headerTop + 70}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={56}
        fill={COLORS.onSurface}
      >
        Kickwatt
      </Text>
      <Text {...CAPTION_STYLE} x={width - margin} y={headerTop + 64} textAnchor="end">{`@${handle}`}</Text>

      <G transform={`translate(0 ${routeTop})`}>
        {route.length > 0 ? (
          <TrimmedRouteLine
            route={route}
            width={width}
            height={routeHeight}
            color={COLORS.primary}
            strokeWidth={14}
          />
        ) : (
          <KickwattMark x={width / 2 - 2 * MARK_SIZE} y={routeHeight / 2 - 2 * MARK_SIZE} scale={4} />
        )}
      </G>

      <Text {...CAPTION_STYLE} x={margin} y={distanceBaseline - distanceFontSize * 0.7 - 32}>
        {`${formatRideTitle(ride.title, ride.startedAtMs)} · ${formatDate(ride.startedAtMs)}`}
      </Text>
      <ImageFigure
        x={margin}
        y={distanceBaseline}
        fontSize={distanceFontSize}
        {...formatDistance(ride.metrics.distanceM)}
      />
      <Line
        x1={margin}
        x2={width - margin}
        y1={dividerY}
        y2={dividerY}
        stroke={COLORS.outline}
        strokeWidth={2}
      />
      {stats.map(({ label, ...quantity }, index) => (
        <G key={label} transform={`translate(${margin + index * columnWidth} ${statsBaseline})`}>
          <ImageFigure x={0} y={0} fontSize={88} {...quantity} />
          <Text {...CAPTION_STYLE} y={52}>
            {label}
          </Text>
        </G>
      ))}
    </Svg>
  );
}
