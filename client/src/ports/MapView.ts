import type { Coordinate } from "@kickwatt/core/geo/coordinates";

/** Spans are in degrees. */
export interface MapRegion {
  centre: Coordinate;
  latSpan: number;
  lonSpan: number;
}

export interface MapPolyline {
  id: string;
  coordinates: Coordinate[];
  /** One colour for each coordinate. */
  colors: string[];
  strokeWidth: number;
}

export interface MapPolygon {
  /** Must change with the geometry: on iOS, Google Maps redraws a polygon only when its vertex count changes. */
  id: string;
  coordinates: Coordinate[];
  holes?: Coordinate[][];
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  title: string;
  fillColor: string;
  strokeColor: string;
}

/** A map fills its parent. */
export interface MapViewProps {
  accessibilityLabel: string;
  initialRegion: MapRegion;
  polylines?: MapPolyline[];
  polygons?: MapPolygon[];
  markers?: MapMarker[];
  isInteractive?: boolean;
  /** Called when a pan or a zoom ends. */
  onRegionChange?: (region: MapRegion) => void;
}
