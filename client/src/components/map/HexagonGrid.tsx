import { useMemo } from "react";
import { Path } from "react-native-svg";
import type { Size } from "./projection";

interface HexagonGridProps extends Size {
  color: string;
  radius?: number;
}

function createGridPath({ width, height }: Size, radius: number): string {
  const halfWidth = (radius * Math.sqrt(3)) / 2;
  const commands: string[] = [];
  for (let rowIndex = 0; rowIndex * radius * 1.5 < height + radius; rowIndex++) {
    for (let x = (rowIndex % 2) * -halfWidth; x < width; x += 2 * halfWidth) {
      // The left edge and the two upper edges. Neighbours draw the other three.
      const y = rowIndex * radius * 1.5 + radius / 2;
      commands.push(`M${x} ${y}v${-radius}l${halfWidth} ${-radius / 2}l${halfWidth} ${radius / 2}`);
    }
  }
  return commands.join("");
}

/** A decorative honeycomb for the background of an Svg. */
export function HexagonGrid({ width, height, color, radius = 24 }: HexagonGridProps) {
  const path = useMemo(() => createGridPath({ width, height }, radius), [width, height, radius]);
  return <Path d={path} fill="none" stroke={color} strokeOpacity={0.5} strokeWidth={radius / 24} />;
}
