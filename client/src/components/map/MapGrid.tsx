import { Path } from "react-native-svg";
import type { Size } from "./projection";

const LINE_SPACING = 44;
const SLOPE = 0.22;

/** A decorative slanted grid as the background of a map without tiles. */
export function MapGrid({ width, height, color }: Size & { color: string }) {
  const commands: string[] = [];
  for (let x = -height * SLOPE; x < width; x += LINE_SPACING) {
    commands.push(`M${x} 0l${height * SLOPE} ${height}`);
  }
  for (let y = 0; y < height + width * SLOPE; y += LINE_SPACING) {
    commands.push(`M0 ${y}l${width} ${-width * SLOPE}`);
  }
  return <Path d={commands.join("")} fill="none" stroke={color} strokeOpacity={0.5} strokeWidth={2} />;
}
