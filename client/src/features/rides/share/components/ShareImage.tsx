import { decodePolyline } from "@kickwatt/core/geo/paths";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, Text as WrappingText } from "react-native";
import Svg, { G, Line, Text } from "react-native-svg";
import { TrimmedRouteLine } from "../../../../components/map/TrimmedRouteLine";
import { formatDuration } from "../../../../format/quantities";
import { useFormatters } from "../../../../services/useFormatters";
import { useProfile } from "../../../../services/useRider";
import { useRideTitleFormatter } from "../../../../services/useRideTitleFormatter";
import { FONT_FAMILIES } from "../../../../theme/tokens";
import { useRideTrack } from "../../api/rideTrack";
import type { OwnRide } from "../../hooks/useRideLookup";
import type { ImageLayout } from "../core/imageLayouts";
import { createSpeedColorLookup } from "../core/speedColorLookup";
import {
  CAPTION_STYLE,
  COLORS,
  ImageBackground,
  ImageFigure,
  KickwattMark,
  MARK_SIZE,
  NewHexagonCount,
} from "./imageParts";

const HEXAGON_COLUMN_WIDTH = 250;
const MAX_LARGE_TITLE_LENGTH = 28;

/** SVG text cannot wrap, so the title is a view on top of the image, laid out in points. */
function ImageTitle({ title, layout }: { title: string; layout: ImageLayout }) {
  const { width, height, margin, distanceBaseline, distanceFontSize } = layout;
  const fontSize = title.length > MAX_LARGE_TITLE_LENGTH ? 32 : 42;
  const convertToPoints = (pixels: number) => pixels / PixelRatio.get();
  return (
    <WrappingText
      allowFontScaling={false}
      numberOfLines={3}
      style={{
        position: "absolute",
        left: convertToPoints(margin),
        width: convertToPoints(width - 2 * margin - HEXAGON_COLUMN_WIDTH),
        bottom: convertToPoints(height - distanceBaseline + distanceFontSize * 0.7 + 20),
        color: COLORS.onSurface,
        fontFamily: FONT_FAMILIES.semibold,
        fontSize: convertToPoints(fontSize),
        lineHeight: convertToPoints(fontSize * 1.2),
      }}
    >
      {title}
    </WrappingText>
  );
}

/** A ride's trimmed route and figures. It fills its parent, which has the pixel size of layout. */
export function ShareImage({ ride, serverRide, layout }: OwnRide & { layout: ImageLayout }) {
  const { t } = useTranslation(["common", "rides"]);
  const { handle } = useProfile();
  const { formatDate, formatDistance, formatSpeed } = useFormatters();
  const formatRideTitle = useRideTitleFormatter();
  const route = useMemo(() => decodePolyline(ride.trimmedPolyline ?? ""), [ride.trimmedPolyline]);
  const track = useRideTrack(ride).data;
  const getSpeedColor = useMemo(() => track && createSpeedColorLookup(track), [track]);
  const newCellCount = serverRide?.newCellCount ?? 0;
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
    <>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <ImageBackground {...layout} />
        <KickwattMark x={margin - 10} y={headerTop} />
        <Text
          x={margin + MARK_SIZE + 4}
          y={headerTop + 46}
          fontFamily={FONT_FAMILIES.bold}
          fontSize={50}
          fill={COLORS.onSurface}
        >
          Kickwatt
        </Text>
        <Text {...CAPTION_STYLE} x={margin + MARK_SIZE + 4} y={headerTop + 90}>{`@${handle}`}</Text>
        <Text {...CAPTION_STYLE} x={width - margin} y={headerTop + 46} textAnchor="end">
          {formatDate(ride.startedAtMs)}
        </Text>

        <G transform={`translate(0 ${routeTop})`}>
          {route.length > 0 ? (
            <TrimmedRouteLine
              route={route}
              width={width}
              height={routeHeight}
              color={track ? COLORS.onSurfaceVariant : COLORS.primary}
              getColorAt={getSpeedColor}
              strokeWidth={14}
            />
          ) : (
            <KickwattMark x={width / 2 - 2 * MARK_SIZE} y={routeHeight / 2 - 2 * MARK_SIZE} scale={4} />
          )}
        </G>

        {newCellCount > 0 && (
          <NewHexagonCount
            x={width - margin - HEXAGON_COLUMN_WIDTH / 2}
            y={distanceBaseline}
            count={newCellCount}
          />
        )}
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
      <ImageTitle title={formatRideTitle(ride.title, ride.startedAtMs)} layout={layout} />
    </>
  );
}
