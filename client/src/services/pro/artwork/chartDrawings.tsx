import { useId } from "react";
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { ARTWORK_COLORS } from "./artworkColors";

// Each drawing fills the 160 x 100 area of an ArtworkPanel.

const { blue, green, yellow, orange, red, white, enamel, grid } = ARTWORK_COLORS;

const GRID_PATH = "M0 24h160M0 46h160M0 68h160M0 90h160";
const SPEED_PATH =
  "M0 88c7 0 7-42 16-44s7 5 13 3 5-11 11-10 5 44 12 44 6-46 14-49 7 4 13 1 8-14 15-14 7 15 13 17 4 30 10 30 5-25 12-26 8 5 13 5 8 43 18 43";

function Marker({ x, y, color }: { x: number; y: number; color: string }) {
  return (
    <>
      <Circle cx={x} cy={y} r={7.5} fill={color} fillOpacity={0.25} />
      <Circle cx={x} cy={y} r={3.2} fill={white} stroke={color} strokeWidth={2} />
    </>
  );
}

export function SpeedDrawing() {
  const strokeId = useId();
  const fillId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={strokeId} x1={0} y1={1} x2={0} y2={0}>
          <Stop offset={0.1} stopColor={blue} />
          <Stop offset={0.55} stopColor={green} />
          <Stop offset={0.82} stopColor={yellow} />
          <Stop offset={1} stopColor={orange} />
        </LinearGradient>
        <LinearGradient id={fillId} x1={0} y1={1} x2={0} y2={0}>
          <Stop offset={0} stopColor={blue} stopOpacity={0.04} />
          <Stop offset={1} stopColor={green} stopOpacity={0.5} />
        </LinearGradient>
      </Defs>
      <Path d={GRID_PATH} stroke={grid} strokeWidth={0.6} />
      <Path d={`${SPEED_PATH}v12H0z`} fill={`url(#${fillId})`} />
      <Path d="M0 54h160" stroke={white} strokeOpacity={0.8} strokeWidth={0.9} strokeDasharray={[2.5, 3.5]} />
      <Path d={SPEED_PATH} stroke={`url(#${strokeId})`} strokeWidth={2.6} />
      <Marker x={94} y={19} color={orange} />
    </>
  );
}

/** The heights of the bars above and below the zero line. */
const ACCELERATION_BARS = [
  [30, 0],
  [18, 4],
  [8, 9],
  [4, 20],
  [25, 6],
  [35, 0],
  [14, 5],
  [6, 12],
  [0, 39],
  [22, 8],
  [28, 3],
  [11, 7],
  [5, 16],
  [0, 24],
] as const;
const ZERO_Y = 48;
const HARD_STOP_HEIGHT = 31;

export function AccelerationDrawing() {
  return (
    <>
      <Path d={`M0 ${ZERO_Y}h160`} stroke={grid} />
      {ACCELERATION_BARS.map(([acceleration, braking], index) => (
        <G key={index} transform={`translate(${11.5 + index * 10} ${ZERO_Y})`}>
          <Rect y={-acceleration - 1} width={7} height={acceleration} rx={2.5} fill={green} />
          <Rect y={1} width={7} height={braking} rx={2.5} fill={braking > HARD_STOP_HEIGHT ? red : orange} />
        </G>
      ))}
      <Path
        d={`M0 ${ZERO_Y + HARD_STOP_HEIGHT}h160`}
        stroke={white}
        strokeWidth={1.2}
        strokeDasharray={[3, 4.5]}
      />
    </>
  );
}

const ZONE_BARS = [
  { width: 38, color: blue },
  { width: 112, color: green },
  { width: 78, color: yellow },
  { width: 24, color: orange },
];

export function ZonesDrawing() {
  return ZONE_BARS.map(({ width, color }, index) => (
    <G key={color} transform={`translate(14 ${14 + index * 20})`}>
      <Rect width={132} height={12} rx={6} fill={grid} />
      <Rect width={width} height={12} rx={6} fill={color} />
      <Path d={`M6 3.6h${width - 12}`} stroke={white} strokeOpacity={0.45} strokeWidth={1.6} />
    </G>
  ));
}

/** Arcs around (80, 84), one for each time window. */
const SUSTAINED_ARCS = [
  { radius: 64, fraction: 0.86, color: yellow },
  { radius: 50, fraction: 0.7, color: green },
  { radius: 36, fraction: 0.52, color: blue },
];

export function SustainedDrawing() {
  return (
    <>
      {SUSTAINED_ARCS.map(({ radius, fraction, color }) => {
        const path = `M${80 - radius} 84a${radius} ${radius} 0 0 1 ${2 * radius} 0`;
        const length = Math.PI * radius;
        return (
          <G key={radius} strokeWidth={9}>
            <Path d={path} stroke={grid} />
            <Path d={path} stroke={color} strokeDasharray={[length * fraction, length]} />
          </G>
        );
      })}
      <Circle cx={80} cy={77} r={12} fill={white} />
      <Path d="M76 61h8M80 61v5" stroke={white} strokeWidth={3} />
      <Path d="M80 77l5-6" stroke={enamel} strokeWidth={3} />
    </>
  );
}

const ELEVATION_PATH = "M0 76c12 0 16-9 27-8s14 8 27 2l44-42c8-6 13 4 22 7s12-2 20 4 12 13 20 14";

export function ClimbDrawing() {
  return (
    <>
      <Path d={GRID_PATH} stroke={grid} strokeWidth={0.8} />
      <Path d={`${ELEVATION_PATH}v47H0z`} fill={green} fillOpacity={0.22} />
      <Path d="M54 70l44-42v72H54z" fill={orange} fillOpacity={0.5} />
      <Path d={ELEVATION_PATH} stroke={green} strokeWidth={3} />
      <Path d="M54 70h44V28" stroke={white} strokeWidth={1.2} strokeDasharray={[3, 4.5]} />
      <Path d="M54 70l44-42" stroke={orange} strokeWidth={4.5} />
      <Path d="M98 9l17 5.5L98 20z" fill={yellow} />
      <Path d="M98 28V9" stroke={white} strokeWidth={2} />
      <Marker x={54} y={70} color={orange} />
    </>
  );
}
