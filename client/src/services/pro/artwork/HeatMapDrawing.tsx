import { Path } from "react-native-svg";
import { ARTWORK_COLORS } from "./artworkColors";

const { blue, yellow, orange, red, grid, water } = ARTWORK_COLORS;

/** Each digit is the heat level of one hexagon. */
const CELL_ROWS = [
  ". . 1 . . . . . 1 2 . . . . .",
  " . . 2 1 . . . 1 2 . . . 1 2 ",
  ". . . 2 1 . 1 2 3 1 . 1 2 1 .",
  " . . 1 3 2 2 3 3 2 2 3 2 . . ",
  "1 1 . 1 3 3 4 4 3 3 2 1 . . .",
  " 2 2 3 3 4 4 4 4 2 1 . . . . ",
  ". 1 1 2 2 3 4 3 3 2 1 . . . .",
  " . . . 1 3 2 1 2 3 3 2 1 . . ",
  ". . . 1 2 1 . . 1 1 2 2 1 . .",
  " . . 2 1 . . . . . . . 1 2 1 ",
  ". . 1 1 . . . . . . . . . 1 .",
];
const HALF_COLUMN_WIDTH = 5.8;
const ROW_HEIGHT = 10;
/** From a cell's centre. It is smaller than the cell, which leaves a gap to each neighbour. */
const HEXAGON_PATH = "m0-6l5.2 3v6l-5.2 3-5.2-3v-6z";

function createLevelPath(level: string): string {
  return CELL_ROWS.flatMap((row, rowIndex) =>
    [...row].flatMap((character, characterIndex) =>
      character === level
        ? `M${characterIndex * HALF_COLUMN_WIDTH} ${rowIndex * ROW_HEIGHT}${HEXAGON_PATH}`
        : [],
    ),
  ).join("");
}

const LEVELS = [
  { path: createLevelPath("1"), color: blue, opacity: 0.5 },
  { path: createLevelPath("2"), color: yellow, opacity: 0.9 },
  { path: createLevelPath("3"), color: orange, opacity: 1 },
  { path: createLevelPath("4"), color: red, opacity: 1 },
];

const STREET_PATH =
  "M0 30 160 2M0 56 160 28M0 82l160-28M46 100l114-20M6 0l18 100M36 0l18 100M66 0l18 100M96 0l18 100M126 0l18 100";
const RIVER_PATH = "M-5 84c25-10 40 12 72 10s45-38 98-34";

/** Fills the 160 x 100 area of an ArtworkPanel. */
export function HeatMapDrawing() {
  return (
    <>
      <Path d={STREET_PATH} stroke={grid} strokeWidth={0.9} />
      <Path d={RIVER_PATH} stroke={water} strokeWidth={6} />
      {LEVELS.map(({ path, color, opacity }) => (
        <Path key={color} d={path} fill={color} fillOpacity={opacity} />
      ))}
    </>
  );
}
