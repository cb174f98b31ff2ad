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
  /** Replaces color along the solid part. */
  getColorAt?: (coordinate: Coordinate) => string;
  strokeWidth: number;
}

/** Fits a trimmed route into an Svg. Its first and last metres are dotted, to show that the ride was longer. */
export const TrimmedRouteLine = memo(function TrimmedRouteLine({
  route,
  color,
  getColorAt,
  strokeWidth,
  ...size
}: TrimmedRouteLineProps) {
  const region = computeRegion(route, MARGIN_FACTOR);
  if (!region) return null;

  const camera = fitCamera(region, size);
  const stepM = Math.max(1, computePathLengthM(route) / MIN_VERTEX_COUNT);
  const coordinates = densifyPath(route, stepM);
  const pixels = coordinates.map((coordinate) => projectToPixel(coordinate, camera, size));
  const dottedCount = Math.ceil(pixels.length * DOTTED_FRACTION);
  const createPath = (startIndex: number, endIndex?: number) =>
    line()(pixels.slice(startIndex, endIndex)) ?? "";
  const lastSolidIndex = pixels.length - dottedCount - 1;
  const colorRuns = coordinates
    .slice(dottedCount, lastSolidIndex)
    .map((coordinate, index) => ({
      startIndex: dottedCount + index,
      stroke: getColorAt?.(coordinate) ?? color,
    }))
    .filter(({ stroke }, index, vertices) => stroke !== vertices[index - 1]?.stroke);

  return (
    <G fill="none" stroke={color} strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={createPath(0, dottedCount + 1) + createPath(-dottedCount - 1)}
        strokeDasharray={[strokeWidth / 4, strokeWidth * 2]}
      />
      {colorRuns.map(({ startIndex, stroke }, index) => (
        <Path
          key={startIndex}
          stroke={stroke}
          d={createPath(startIndex, (colorRuns[index + 1]?.startIndex ?? lastSolidIndex) + 1)}
        />
      ))}
    </G>
  );
});
