import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import { line } from "d3-shape";
import { memo } from "react";
import { Circle, Path } from "react-native-svg";
import type { MapPolygon, MapPolyline, MapViewProps } from "../../ports/MapView";
import { projectToPixel, type Camera, type Size } from "./projection";

interface MapShapesProps extends Pick<MapViewProps, "polygons" | "polylines" | "dashedLines"> {
  camera: Camera;
  size: Size;
}

/** SVG has no per-vertex colour, so a polyline becomes one path for each distinct colour. */
function groupSegmentsByColor({ coordinates, colors }: MapPolyline): [string, Coordinate[][]][] {
  const segmentsByColor = new Map<string, Coordinate[][]>();
  for (const [index, color] of colors.slice(1).entries()) {
    const segments = segmentsByColor.get(color) ?? [];
    segments.push(coordinates.slice(index, index + 2));
    segmentsByColor.set(color, segments);
  }
  return [...segmentsByColor];
}

interface PolygonGroup extends Pick<MapPolygon, "fillColor" | "strokeColor" | "strokeWidth"> {
  zIndex: number;
  rings: Coordinate[][];
}

/** A thousand hexagons of one style become one path. Returns the groups from bottom to top. */
function groupPolygonsByStyle(polygons: MapPolygon[]): [string, PolygonGroup][] {
  const groupsByStyle = new Map<string, PolygonGroup>();
  for (const { coordinates, holes = [], fillColor, strokeColor, strokeWidth, zIndex = 0 } of polygons) {
    const styleKey = [fillColor, strokeColor, strokeWidth, zIndex].join();
    const group = groupsByStyle.get(styleKey) ?? { fillColor, strokeColor, strokeWidth, zIndex, rings: [] };
    group.rings.push(coordinates, ...holes);
    groupsByStyle.set(styleKey, group);
  }
  return [...groupsByStyle].sort(([, a], [, b]) => a.zIndex - b.zIndex);
}

export const MapShapes = memo(function MapShapes({
  camera,
  size,
  polygons = [],
  polylines = [],
  dashedLines = [],
}: MapShapesProps) {
  const createPath = (coordinates: Coordinate[]) =>
    line()(coordinates.map((coordinate) => projectToPixel(coordinate, camera, size)));
  return (
    <>
      {groupPolygonsByStyle(polygons).map(([styleKey, { rings, fillColor, strokeColor, strokeWidth }]) => (
        <Path
          key={styleKey}
          d={rings.map((ring) => `${createPath(ring)}Z`).join("")}
          fillRule="evenodd"
          fill={fillColor}
          stroke={strokeColor}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
      ))}
      {dashedLines.map(({ id, coordinates, color, strokeWidth }) => (
        <Path
          key={id}
          d={createPath(coordinates) ?? ""}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeDasharray={[strokeWidth, strokeWidth * 2.5]}
          strokeLinecap="round"
        />
      ))}
      {polylines.flatMap((polyline) =>
        groupSegmentsByColor(polyline).map(([color, segments]) => (
          <Path
            key={`${polyline.id}${color}`}
            d={segments.map(createPath).join("")}
            fill="none"
            stroke={color}
            strokeWidth={polyline.strokeWidth}
            strokeLinecap="round"
          />
        )),
      )}
    </>
  );
});

export function MapMarkers({
  camera,
  size,
  markers = [],
}: Pick<MapShapesProps, "camera" | "size"> & Pick<MapViewProps, "markers">) {
  return markers.map(({ id, coordinate, fillColor, strokeColor }) => {
    const [x, y] = projectToPixel(coordinate, camera, size);
    return <Circle key={id} cx={x} cy={y} r={7} fill={fillColor} stroke={strokeColor} strokeWidth={3} />;
  });
}
