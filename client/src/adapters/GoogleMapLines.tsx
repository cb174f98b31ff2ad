import { computePathLengthM, type Coordinate } from "@kickwatt/core/geo/coordinates";
import { memo } from "react";
import { PixelRatio, Platform } from "react-native";
import { Polyline, type LatLng } from "react-native-maps";
import type { MapDashedLine, MapPolyline } from "../ports/MapView";

const DASH_LENGTH = 5;
/** iOS builds one span for each dash and each gap of the whole line, visible or not. */
const MAX_SPAN_COUNT = 1000;

export function convertCoordinate({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Memoized, so that a moving marker sends no route to the native map. */
export const GooglePolyline = memo(function GooglePolyline({
  coordinates,
  colors,
  strokeWidth,
}: Omit<MapPolyline, "id">) {
  return (
    <Polyline
      coordinates={coordinates.map(convertCoordinate)}
      strokeColors={colors}
      strokeWidth={strokeWidth}
      zIndex={1}
    />
  );
});

/** Google Maps takes a dash pattern in pixels on Android, and in metres on iOS. With round caps, Android draws dots. */
export const GoogleDashedLine = memo(function GoogleDashedLine({
  coordinates,
  color,
  strokeWidth,
  metresPerPoint,
}: Omit<MapDashedLine, "id"> & { metresPerPoint: number }) {
  const dashLength =
    Platform.OS === "ios"
      ? Math.max(DASH_LENGTH * metresPerPoint, computePathLengthM(coordinates) / MAX_SPAN_COUNT)
      : PixelRatio.getPixelSizeForLayoutSize(DASH_LENGTH);
  return (
    <Polyline
      coordinates={coordinates.map(convertCoordinate)}
      strokeColor={color}
      strokeWidth={strokeWidth}
      lineCap="butt"
      lineDashPattern={[dashLength, dashLength]}
    />
  );
});
