import { Circle, G, Path, Rect } from "react-native-svg";
import type { ScooterColors } from "./scooterColors";

// Side views in a 100 × 100 box. A steering column is drawn upright and then tilted around the front axle.

const GROUND_Y = 84;

interface WheelProps {
  centreX: number;
  radius: number;
  tyreWidth: number;
  hasTread?: boolean;
  colors: ScooterColors;
}

function Wheel({ centreX, radius, tyreWidth, hasTread = false, colors }: WheelProps) {
  const rimRadius = radius - tyreWidth;
  return (
    <G transform={`translate(${centreX} ${GROUND_Y - radius})`}>
      {hasTread && (
        <Circle
          r={radius}
          stroke={colors.rubber}
          strokeWidth={2}
          strokeLinecap="butt"
          strokeDasharray={[(Math.PI * radius) / 16]}
        />
      )}
      <Circle r={radius} fill={colors.rubber} />
      <Circle r={rimRadius} fill={colors.recess} stroke={colors.paint} strokeWidth={1.3} />
      {[0, 72, 144, 216, 288].map((angle) => (
        <Path
          key={angle}
          d={`M0 0v${1.2 - rimRadius}`}
          transform={`rotate(${angle})`}
          stroke={colors.shade}
          strokeWidth={1.3}
        />
      ))}
      <Circle r={2.4} fill={colors.metal} />
    </G>
  );
}

/** A thin deck and column on small wheels. */
export function CityScooter(colors: ScooterColors) {
  const { paint, paintShade, metal, highlight, shade, rubber, headlight, tailLight, backdropDetail } = colors;
  return (
    <>
      <Path d="M17 62V44h8v-9h10v14h5V27h11v14h8v21z" fill={backdropDetail} />
      <Wheel centreX={19} radius={9.5} tyreWidth={3} colors={colors} />
      <Wheel centreX={81} radius={9.5} tyreWidth={3} colors={colors} />
      <Path d="M9 67.5a12.2 12.2 0 0 1 22 5" stroke={paint} strokeWidth={2.4} />
      <Path d="M9.6 66.7l-1.3 1.9" stroke={tailLight} strokeWidth={2.8} />
      <Path d="M19 74.5l13 .5" stroke={metal} strokeWidth={3} />
      <Path d="M61 75c7 0 6-11 15-17" stroke={metal} strokeWidth={4.4} />
      <Path d="M29 72.5h35l-1 6H32z" fill={shade} />
      <Rect x={28} y={71} width={36} height={3.8} rx={1.9} fill={paint} />
      <Path d="M33 71h26" stroke={paintShade} strokeWidth={1.4} />
      <G transform="rotate(-13 81 74.5)">
        <Path d="M69.7 70a12.2 12.2 0 0 1 17.5-6" stroke={paint} strokeWidth={2.4} />
        <Path d="M81 74.5V60" stroke={metal} strokeWidth={3} />
        <Path d="M81 59V15" stroke={metal} strokeWidth={4} />
        <Path d="M80.2 47V18" stroke={highlight} strokeWidth={1.3} />
        <Rect x={78} y={49} width={6} height={5} rx={1.5} fill={paint} />
        <Path d="M84 20.5v2.5" stroke={headlight} strokeWidth={2.6} />
        <Path d="M73 13.5l16 1" stroke={metal} strokeWidth={2.6} />
        <Path d="M70.5 13.3l5 .3M86.5 14.3l4 .3" stroke={rubber} strokeWidth={3.8} />
        <Rect x={78} y={11} width={6} height={4.5} rx={1.5} fill={paint} />
      </G>
    </>
  );
}

/** A deep battery deck, a sprung fork and larger wheels. */
export function TouringScooter(colors: ScooterColors) {
  const { paint, paintShade, metal, highlight, shade, rubber, headlight, tailLight, backdropDetail } = colors;
  return (
    <>
      <Path d="M44 22l8 13h-4l7 11h-4l7 11H46v9h-4v-9H30l7-11h-4l7-11h-4z" fill={backdropDetail} />
      <Path d="M24 32l5.5 9h-3l6.5 11h-7.5v5h-3v-5H15l6.5-11h-3z" fill={backdropDetail} />
      <Wheel centreX={18} radius={11.5} tyreWidth={4} colors={colors} />
      <Wheel centreX={82} radius={11.5} tyreWidth={4} colors={colors} />
      <Path d="M6.5 64a14.3 14.3 0 0 1 25.5 5" stroke={paint} strokeWidth={2.8} />
      <Path d="M7.2 63l-1.6 2.3" stroke={tailLight} strokeWidth={3.2} />
      <Path d="M18 72.5l15 1.5" stroke={metal} strokeWidth={4} />
      <Path d="M60 73l7-13 9-7" stroke={metal} strokeWidth={6} />
      <Path d="M30 70h35l-4 9H33z" fill={shade} />
      <Rect x={29} y={67.5} width={35} height={4.8} rx={2.2} fill={paint} />
      <Path d="M34 67.5h24" stroke={paintShade} strokeWidth={1.6} />
      <Path d="M39 75.5h3m3.5 0h3m3.5 0h3" stroke={highlight} strokeWidth={1.6} />
      <G transform="rotate(-14 82 72.5)">
        <Path d="M68.3 68.5a14.3 14.3 0 0 1 22.5-7.3" stroke={paint} strokeWidth={2.8} />
        <Path d="M82 72.5V62" stroke={metal} strokeWidth={4.2} />
        <Path d="M82 58V14" stroke={metal} strokeWidth={5.2} />
        <Path d="M79.2 58.5h5.6m-5.6 2.6h5.6m-5.6 2.6h5.6" stroke={highlight} strokeWidth={1.5} />
        <Path d="M81 41V17" stroke={highlight} strokeWidth={1.6} />
        <Rect x={78.2} y={43} width={7.6} height={6} rx={1.8} fill={paint} />
        <Path d="M86 20v3.5" stroke={headlight} strokeWidth={3.2} />
        <Path d="M73 12l18 1.2" stroke={metal} strokeWidth={3} />
        <Path d="M69.5 11.8l5.5 .4M89 13l4.5 .3" stroke={rubber} strokeWidth={4.2} />
        <Rect x={78} y={8.5} width={8} height={6} rx={2} fill={paint} />
      </G>
    </>
  );
}

/** Swing arms with coil springs, a footrest, a twin column and knobbly tyres. */
export function PerformanceScooter(colors: ScooterColors) {
  const { paint, paintShade, metal, highlight, shade, rubber, recess, headlight, tailLight, backdropDetail } =
    colors;
  return (
    <>
      <Path d="M13 54l14-20 7 9 11-19 19 30z" fill={backdropDetail} />
      <Wheel centreX={15} radius={12.5} tyreWidth={5} hasTread colors={colors} />
      <Wheel centreX={85} radius={12.5} tyreWidth={5} hasTread colors={colors} />
      <Path d="M34 66l-8-11h-9" stroke={metal} strokeWidth={4.4} />
      <Path d="M14.5 55h1.5" stroke={tailLight} strokeWidth={3.8} />
      <Path d="M60 68l7-13 10-5" stroke={metal} strokeWidth={7.5} />
      <Path d="M30 65h37l-4 11.5H34z" fill={shade} />
      <Rect x={29.5} y={63} width={35} height={5} rx={2} fill={paint} />
      <Path d="M36 63h22" stroke={paintShade} strokeWidth={1.8} />
      <Path d="M43 74l2-3.5m3 3.5l2-3.5m3 3.5l2-3.5" stroke={highlight} strokeWidth={1.5} />
      <Path d="M15 71.5l19 .5" stroke={paint} strokeWidth={4.6} />
      <Path d="M15 71.5h0M34 72h0" stroke={recess} strokeWidth={2} />
      <G transform="rotate(-15 85 71.5)">
        <Path d="M76 57.5l9-2.5 12 3" stroke={paint} strokeWidth={2.8} />
        <Path d="M85 71.5V52" stroke={metal} strokeWidth={5} />
        <Path d="M81.5 59.5l7 1m-7 1.8l7 1m-7 1.8l7 1" stroke={paint} strokeWidth={1.6} />
        <Path d="M85 50V15" stroke={rubber} strokeWidth={4} />
        <Path d="M82.7 50V14M87.3 50V14" stroke={metal} strokeWidth={3.2} />
        <Path d="M82.3 37V18" stroke={highlight} strokeWidth={1.2} />
        <Rect x={80} y={39} width={10} height={6} rx={1.8} fill={paint} />
        <Path d="M91.5 33v2M91.5 47v2" stroke={headlight} strokeWidth={3.8} />
        <Path d="M74 8.5l6 3.5h10l6-2" stroke={metal} strokeWidth={3} />
        <Path d="M70 7.5l5 1M95 10l4-.2" stroke={rubber} strokeWidth={4.4} />
        <Rect x={80} y={9} width={10} height={6.5} rx={2} fill={paint} />
      </G>
    </>
  );
}
