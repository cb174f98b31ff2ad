import { mixColors } from "../../../theme/colors";
import { PALETTES, SPEED_COLORS } from "../../../theme/tokens";

const { background, onSurface, volt, error } = PALETTES.dark;
const [blue, green, yellow, orange] = SPEED_COLORS;

/** Like a medal, the Pro artwork looks the same in every theme. */
export const ARTWORK_COLORS = {
  blue,
  green,
  yellow,
  orange,
  red: error,
  white: onSurface,
  enamel: mixColors(background, blue, 0.09),
  grid: mixColors(background, blue, 0.26),
  water: mixColors(background, blue, 0.36),
  frame: mixColors(background, onSurface, 0.3),
  gold: volt,
  goldHighlight: mixColors(volt, onSurface, 0.6),
  goldShade: mixColors(volt, PALETTES.light.bronze, 0.5),
};
