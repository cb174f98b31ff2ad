import Svg, { Path } from "react-native-svg";
import type { MapPolygon } from "../../../ports/MapView";

interface CellSwatchProps extends Pick<MapPolygon, "fillColor" | "strokeColor"> {
  size: number;
}

/** A legend's sample of a hexagon on the map. */
export function CellSwatch({ size, fillColor, strokeColor }: CellSwatchProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M12 1.5l9.1 5.25v10.5L12 22.5l-9.1-5.25V6.75z"
        fill={fillColor}
        stroke={strokeColor}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
