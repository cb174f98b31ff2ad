import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import type { Viewport } from "@kickwatt/core/territory/viewport";

export type MapRegion = Viewport;

export interface MapPolyline {
  id: string;
  coordinates: Coordinate[];
  /** One colour for each coordinate. */
  colors: string[];
  strokeWidth: number;
}

/** A dashed line in one colour, drawn below the polylines. */
export interface MapDashedLine {
  id: string;
  coordinates: Coordinate[];
  color: string;
  strokeWidth: number;
}

export interface MapPolygon {
  /** Must change with the geometry: on iOS, Google Maps redraws a hole only when its vertex count changes. */
  id: string;
  coordinates: Coordinate[];
  holes?: Coordinate[][];
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
  /** Polygons with a higher value are drawn on top. Defaults to 0. */
  zIndex?: number;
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
  /** The map moves to this region whenever it receives a different object. */
  targetRegion?: MapRegion;
  /** The height of a view that covers the map's bottom edge. The map provider's logo stays above it. */
  bottomInset?: number;
  polylines?: MapPolyline[];
  dashedLines?: MapDashedLine[];
  polygons?: MapPolygon[];
  /** A change of the markers alone redraws no other shape. */
  markers?: MapMarker[];
  isInteractive?: boolean;
  /** Called with the visible region after the first layout, and when a pan or a zoom ends. */
  onRegionChange?: (region: MapRegion) => void;
}
