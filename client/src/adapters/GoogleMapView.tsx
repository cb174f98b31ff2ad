import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import { useMemo } from "react";
import { View } from "react-native";
import MapView, {
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapStyleElement,
  type Region,
} from "react-native-maps";
import type { MapViewProps } from "../ports/MapView";
import { mixColors } from "../theme/colors";
import { SPEED_COLORS, type Palette } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

function convertCoordinate({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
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
  polylines = [],
  polygons = [],
  markers = [],
  isInteractive = false,
  onRegionChange,
}: MapViewProps) {
  const { colors } = useTheme();
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);

  function reportRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) {
    onRegionChange?.({
      centre: { lat: latitude, lon: longitude },
      latSpan: latitudeDelta,
      lonSpan: longitudeDelta,
    });
  }

  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={accessibilityLabel}
      style={{ flex: 1, pointerEvents: isInteractive ? "auto" : "none" }}
      customMapStyle={mapStyle}
      initialRegion={{
        ...convertCoordinate(initialRegion.centre),
        latitudeDelta: initialRegion.latSpan,
        longitudeDelta: initialRegion.lonSpan,
      }}
      onRegionChangeComplete={reportRegion}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      {polygons.map(({ id, coordinates, holes = [], ...style }) => (
        <Polygon
          key={id}
          {...style}
          coordinates={coordinates.map(convertCoordinate)}
          holes={holes.map((hole) => hole.map(convertCoordinate))}
        />
      ))}
      {polylines.map(({ id, coordinates, colors: strokeColors, strokeWidth }) => (
        <Polyline
          key={id}
          coordinates={coordinates.map(convertCoordinate)}
          strokeColors={strokeColors}
          strokeWidth={strokeWidth}
        />
      ))}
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
