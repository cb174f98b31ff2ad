import { computeDistanceM } from "@kickwatt/core/geo/coordinates";
import { sort } from "d3-array";
import { memo, useEffect, useMemo, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import MapView, {
  Marker,
  Polygon,
  PROVIDER_GOOGLE,
  type MapStyleElement,
  type Region,
} from "react-native-maps";
import type { MapPolygon, MapRegion, MapViewProps } from "../ports/MapView";
import { mixColors } from "../theme/colors";
import { SPEED_COLORS, type Palette } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { convertCoordinate, GoogleDashedLine, GooglePolyline } from "./GoogleMapLines";

function convertRegion({ centre, latSpan, lonSpan }: MapRegion): Region {
  return { ...convertCoordinate(centre), latitudeDelta: latSpan, longitudeDelta: lonSpan };
}

function computeRegionWidthM({ centre, lonSpan }: MapRegion): number {
  return computeDistanceM(centre, { ...centre, lon: centre.lon + lonSpan });
}

/** Memoized, so that a pan sends only the polygons that it revealed to the native map. */
const GooglePolygon = memo(function GooglePolygon({
  coordinates,
  holes = [],
  ...style
}: Omit<MapPolygon, "id">) {
  return (
    <Polygon
      {...style}
      coordinates={coordinates.map(convertCoordinate)}
      holes={holes.map((hole) => hole.map(convertCoordinate))}
    />
  );
});

function GoogleShapes({
  polygons = [],
  dashedLines = [],
  polylines = [],
  metresPerPoint,
}: Pick<MapViewProps, "polygons" | "dashedLines" | "polylines"> & { metresPerPoint: number }) {
  // iOS discards the native shape of a polygon that React moves among its siblings.
  const sortedPolygons = sort(polygons, ({ id }) => id);
  return (
    <>
      {sortedPolygons.map(({ id, ...polygon }) => (
        <GooglePolygon key={id} {...polygon} />
      ))}
      {dashedLines.map(({ id, ...line }) => (
        <GoogleDashedLine key={id} {...line} metresPerPoint={metresPerPoint} />
      ))}
      {polylines.map(({ id, ...polyline }) => (
        <GooglePolyline key={id} {...polyline} />
      ))}
    </>
  );
}

function createMapStyle(colors: Palette): MapStyleElement[] {
  return [
    { elementType: "geometry", stylers: [{ color: mixColors(colors.background, colors.track, 0.25) }] },
    { elementType: "labels.text.fill", stylers: [{ color: colors.onSurfaceVariant }] },
    { elementType: "labels.text.stroke", stylers: [{ color: colors.background }] },
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { featureType: "poi", stylers: [{ visibility: "off" }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: colors.track }] },
    {
      featureType: "water",
      elementType: "geometry",
      stylers: [{ color: mixColors(colors.background, SPEED_COLORS[0], 0.2) }],
    },
  ];
}

export function GoogleMapView({
  accessibilityLabel,
  initialRegion,
  targetRegion,
  bottomInset = 0,
  polylines,
  dashedLines,
  polygons,
  markers = [],
  isInteractive = false,
  onRegionChange,
}: MapViewProps) {
  const { colors } = useTheme();
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);
  const mapRef = useRef<MapView>(null);
  const [readyEventCount, setReadyEventCount] = useState(0);
  // Android has no native map to pad or move until onMapReady.
  const isReady = readyEventCount > 0;
  // On a return to the screen, Android repeats onMapReady and redraws each shape with the props of its mount.
  const reattachmentCount = Math.max(0, readyEventCount - 1);
  const [visibleRegion, setVisibleRegion] = useState(initialRegion);
  // Every map is about as wide as the window.
  const metresPerPoint = computeRegionWidthM(visibleRegion) / useWindowDimensions().width;

  useEffect(() => {
    if (isReady && targetRegion) mapRef.current?.animateToRegion(convertRegion(targetRegion));
  }, [isReady, targetRegion]);

  function reportRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) {
    const region = {
      centre: { lat: latitude, lon: longitude },
      latSpan: latitudeDelta,
      lonSpan: longitudeDelta,
    };
    setVisibleRegion(region);
    onRegionChange?.(region);
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={accessibilityLabel}
      style={{ flex: 1, pointerEvents: isInteractive ? "auto" : "none" }}
      customMapStyle={mapStyle}
      initialRegion={convertRegion(initialRegion)}
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      onMapReady={() => setReadyEventCount((count) => count + 1)}
      onRegionChangeComplete={reportRegion}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      <GoogleShapes
        key={reattachmentCount}
        polygons={polygons}
        dashedLines={dashedLines}
        polylines={polylines}
        metresPerPoint={metresPerPoint}
      />
      {markers.map(({ id, coordinate, title, fillColor, strokeColor }) => (
        <Marker key={id} coordinate={convertCoordinate(coordinate)} title={title} anchor={{ x: 0.5, y: 0.5 }}>
          <View
            style={{
              width: 18,
              height: 18,
              borderRadius: 9,
              borderWidth: 3,
              borderColor: strokeColor,
              backgroundColor: fillColor,
            }}
          />
        </Marker>
      ))}
    </MapView>
  );
}
