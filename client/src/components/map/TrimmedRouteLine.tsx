import { computePathLengthM, densifyPath, type Coordinate } from "@kickwatt/core/geo/coordinates";
import { line } from "d3-shape";
import { memo } from "react";
import { G, Path } from "react-native-svg";
import { computeRegion, fitCamera, projectToPixel, type Size } from "./projection";

const MARGIN_FACTOR = 1.35;
const MIN_VERTEX_COUNT = 60;
const DOTTED_FRACTION = 0.09;

interface TrimmedRouteLineProps extends Size {
  route: Coordinate[];
  color: string;
  strokeWidth: number;
}

/** Fits a trimmed route into an Svg. Its first and last metres are dotted, to show that the ride was longer. */
export const TrimmedRouteLine = memo(function TrimmedRouteLine({
  route,
  color,
  strokeWidth,
  ...size
}: TrimmedRouteLineProps) {
  const region = computeRegion(route, MARGIN_FACTOR);
  if (!region) return null;

  const camera = fitCamera(region, size);
  const stepM = Math.max(1, computePathLengthM(route) / MIN_VERTEX_COUNT);
  const pixels = densifyPath(route, stepM).map((coordinate) => projectToPixel(coordinate, camera, size));
  const dottedCount = Math.ceil(pixels.length * DOTTED_FRACTION);
  const createPath = (startIndex: number, endIndex?: number) =>
    line()(pixels.slice(startIndex, endIndex)) ?? "";

  return (
    <G fill="none" stroke={color} strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={createPath(0, dottedCount + 1) + createPath(-dottedCount - 1)}
        strokeDasharray={[strokeWidth / 4, strokeWidth * 2]}
      />
      <Path d={createPath(dottedCount, -dottedCount)} />
    </G>
  );
});
