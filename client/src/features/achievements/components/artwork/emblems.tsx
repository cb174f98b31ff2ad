import type { BadgeCode } from "@kickwatt/core/schemas/badge";
import type { ComponentType } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import type { MedalColors } from "./medalColors";

// Each emblem fits the enamel field: a hexagon of radius 36 around (50, 50).

function RoadEmblem({ metal, highlight, shade, enamel }: MedalColors) {
  return (
    <>
      <Path d="M39 46a11 11 0 0 1 22 0z" fill={highlight} />
      <Path
        d="M50 25v5M36 31l3.2 3.6M64 31l-3.2 3.6M29 42l4.6 1M71 42l-4.6 1"
        stroke={metal}
        strokeWidth={2.6}
      />
      <Path d="M19 49h62v19L50 86 19 68z" fill={shade} />
      <Path d="M46 49h8l17 25-21 12-21-12z" fill={highlight} />
      <Path d="M49.4 51h1.2l.3 5h-1.8zM48.9 60h2.2l.5 7h-3.2zM48.2 71h3.6l.6 9h-4.8z" fill={enamel} />
    </>
  );
}

function ScooterEmblem({ metal, highlight, shade, enamel }: MedalColors) {
  return (
    <>
      <Path d="M24 71h52L50 86z" fill={shade} />
      <Path d="m64 37 14-3v11z" fill={shade} />
      <G fill={enamel} stroke={metal} strokeWidth={3.6}>
        <Circle cx={33} cy={62} r={6} />
        <Circle cx={67} cy={62} r={6} />
      </G>
      <Path d="M49 30h10l8 32M33 62h20l10.5-13" stroke={highlight} strokeWidth={4} />
    </>
  );
}

function FinishFlagEmblem({ metal, highlight, shade, enamel }: MedalColors) {
  return (
    <>
      <Path d="M36 70h26a5 5 0 0 0 0-10H35a5 5 0 0 1 0-10h15" stroke={metal} strokeWidth={3.8} />
      <Circle cx={36} cy={70} r={3.6} fill={enamel} stroke={highlight} strokeWidth={2.6} />
      <Path d="M50 28h20v15H50z" fill={shade} />
      <Path
        d="M50 28h5v5h-5zM60 28h5v5h-5zM55 33h5v5h-5zM65 33h5v5h-5zM50 38h5v5h-5zM60 38h5v5h-5z"
        fill={highlight}
      />
      <Path d="M49 26v24" stroke={highlight} strokeWidth={3} />
      <Circle cx={49} cy={50} r={3.6} fill={highlight} />
    </>
  );
}

function HoneycombEmblem({ metal, highlight, shade }: MedalColors) {
  const createCellPath = (x: number, y: number) => `M${x} ${y - 9}l7.8 4.5v9l-7.8 4.5-7.8-4.5v-9z`;
  return (
    <>
      <Path d={createCellPath(41, 34.4) + createCellPath(68, 50)} fill={shade} opacity={0.55} />
      <Path d={createCellPath(59, 65.6)} fill={shade} />
      <Path d={createCellPath(59, 34.4) + createCellPath(32, 50) + createCellPath(41, 65.6)} fill={metal} />
      <Path d={createCellPath(50, 50)} fill={highlight} />
    </>
  );
}

function MountainEmblem({ metal, highlight, shade }: MedalColors) {
  return (
    <>
      <Circle cx={64} cy={34} r={4.5} fill={highlight} />
      <Path d="m50 66 16-21 15 20v3L50 86z" fill={shade} />
      <Path d="m19 66 25-37 28 44-22 13-31-18z" fill={metal} />
      <Path d="m44 29 4 20-6 11 10 11-2 15 22-13z" fill={shade} opacity={0.5} />
      <Path d="m44 29 11 17-6-2-4 6-5-6-7.5 2z" fill={highlight} />
    </>
  );
}

function FlameEmblem({ metal, highlight, shade }: MedalColors) {
  return (
    <>
      <Path
        d="M49 22c3 11 20 18 20 35a19 19 0 0 1-38 0c0-7 3-12 7-16 0 4 2 7 5 8-2-10-1-20 6-27z"
        fill={metal}
      />
      <Path d="M49 22c3 11 20 18 20 35a19 19 0 0 1-19 19c22-14 2-36-1-54z" fill={shade} opacity={0.5} />
      <Path d="M51 50c1 6 9 10 9 17a10 9 0 0 1-20 0c0-7 7-10 11-17z" fill={highlight} />
    </>
  );
}

function HeartEmblem({ metal, highlight, shade, enamel }: MedalColors) {
  return (
    <>
      <Path
        d="M50 74C35 63 26 55 26 44a12.5 12.5 0 0 1 24-5 12.5 12.5 0 0 1 24 5c0 11-9 19-24 30z"
        fill={metal}
      />
      <Path d="M50 74c15-11 24-19 24-30 0-5-3-9-7-11 5 14-4 28-17 41z" fill={shade} opacity={0.5} />
      <Path d="M31.5 44a7 7 0 0 1 6-7" stroke={highlight} strokeWidth={2.6} />
      <Path d="m53 42-11 14h7l-2 10 11-14h-7z" fill={enamel} stroke={enamel} strokeWidth={1.2} />
    </>
  );
}

function BatteryEmblem({ metal, highlight, shade, enamel }: MedalColors) {
  return (
    <>
      <Rect x={44} y={24} width={12} height={8} rx={2} fill={highlight} />
      <Rect x={36} y={29} width={28} height={45} rx={6} fill={metal} />
      <Path d="M58 29a6 6 0 0 1 6 6v33a6 6 0 0 1-6 6z" fill={shade} opacity={0.5} />
      <Path d="m53 38-12 16h7.5L46 66l12-17h-7.5z" fill={enamel} stroke={enamel} strokeWidth={1.2} />
      <Path
        d="m25 39 5 3M24 51h6M25 63l5-3M75 39l-5 3M76 51h-6M75 63l-5-3"
        stroke={highlight}
        strokeWidth={2.6}
      />
    </>
  );
}

export const EMBLEMS: Record<BadgeCode, ComponentType<MedalColors>> = {
  distance: RoadEmblem,
  rides: ScooterEmblem,
  longestRide: FinishFlagEmblem,
  hexagons: HoneycombEmblem,
  climb: MountainEmblem,
  streak: FlameEmblem,
  voltsGiven: HeartEmblem,
  voltsReceived: BatteryEmblem,
};
