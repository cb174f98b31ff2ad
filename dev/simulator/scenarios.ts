import { KMH_PER_MPS } from "@kickwatt/core/units/conversions";
import { SeededRandom } from "./SeededRandom";

export const GPS_SIGNALS = ["good", "weak", "none", "noSpeed", "offTrack", "farAway", "frozen"] as const;
export type GpsSignal = (typeof GPS_SIGNALS)[number];

export interface ScenarioStep {
  seconds: number;
  speedKmh: number;
  signal?: GpsSignal;
  /** The accelerometer reports motion even at a standstill. */
  isShaking?: boolean;
  /** Passes at once instead of in real time. */
  isSkipped?: boolean;
}

/** City traffic: cruising, slow corners and red lights, for about distanceM. It ends at a standstill. */
export function createCityScenario(
  random: SeededRandom,
  distanceM: number,
  cruiseSpeedKmh: number,
): ScenarioStep[] {
  const steps: ScenarioStep[] = [];
  for (let remainingM = distanceM; remainingM > 0;) {
    const speedKmh =
      cruiseSpeedKmh * (random.drawChance(0.25) ? random.drawBetween(0.4, 0.7) : random.drawBetween(0.8, 1));
    const stepM = Math.min(remainingM, random.drawBetween(120, 480));
    steps.push({ speedKmh, seconds: Math.ceil(stepM / (speedKmh / KMH_PER_MPS)) });
    remainingM -= stepM;
    if (remainingM > 0 && random.drawChance(0.25)) {
      steps.push({ speedKmh: 0, seconds: Math.round(random.drawBetween(12, 40)) });
    }
  }
  return [...steps, { speedKmh: 0, seconds: 6 }];
}

const CRUISE: ScenarioStep = { seconds: 8, speedKmh: 22 };
const SKIPPED_CRUISE: ScenarioStep = { seconds: 120, speedKmh: 22, isSkipped: true };

function skipSteps(...steps: ScenarioStep[]): ScenarioStep[] {
  return steps.map((step) => ({ ...step, isSkipped: true }));
}

/** 1.7 km. */
const SCOOTER_LEG: ScenarioStep = { seconds: 300, speedKmh: 20 };
const WAIT: ScenarioStep = { seconds: 150, speedKmh: 0 };
const PARKING: ScenarioStep = { seconds: 20, speedKmh: 0 };
/** 500 m, fast enough to end an auto-pause. */
const WALK: ScenarioStep = { seconds: 330, speedKmh: 5.5 };
/** 5 km with four halts. */
const BUS_LEG = [48, 55, 45, 52].flatMap((speedKmh) => [
  { seconds: 90, speedKmh },
  { seconds: 30, speedKmh: 0 },
]);
const TRAIN_LEG: ScenarioStep[] = [
  { seconds: 180, speedKmh: 140 },
  { seconds: 70, speedKmh: 0 },
  { seconds: 60, speedKmh: 120 },
  { seconds: 90, speedKmh: 120, signal: "none" },
  { seconds: 30, speedKmh: 120 },
];

/** The scripts that the dev panel offers, by label. */
export const SCENARIOS: Record<string, ScenarioStep[]> = {
  "City ride, 2 km": createCityScenario(new SeededRandom(1), 2000, 25),
  "Commute, 10 km": createCityScenario(new SeededRandom(2), 10_000, 25),
  "Red light": [CRUISE, { seconds: 20, speedKmh: 0 }, CRUISE],
  "Creeping queue": [CRUISE, ...[0, 4, 0, 4.5, 2].map((speedKmh) => ({ seconds: 9, speedKmh })), CRUISE],
  Tunnel: [CRUISE, { ...CRUISE, seconds: 25, signal: "none" }, CRUISE],
  "Stop in a tunnel": [
    CRUISE,
    { seconds: 20, speedKmh: 0, signal: "none" },
    { ...CRUISE, signal: "none" },
    CRUISE,
  ],
  "Phone in a pocket": [CRUISE, { seconds: 20, speedKmh: 0, isShaking: true }, CRUISE],
  "Weak GPS": [CRUISE, { ...CRUISE, seconds: 15, signal: "weak" }, CRUISE],
  "No receiver speed": [CRUISE, { ...CRUISE, seconds: 20, signal: "noSpeed" }, CRUISE],
  "Position outlier": [CRUISE, { ...CRUISE, seconds: 1, signal: "offTrack" }, CRUISE],
  "False first position": [
    { seconds: 8, speedKmh: 0, signal: "farAway" },
    { seconds: 4, speedKmh: 0 },
    CRUISE,
  ],
  "False positions, 15 s": [SKIPPED_CRUISE, { ...CRUISE, seconds: 15, signal: "farAway" }, CRUISE],
  "Frozen position, 60 s": [SKIPPED_CRUISE, { ...CRUISE, seconds: 60, signal: "frozen" }, CRUISE],
  "Board a bus": [...skipSteps(SCOOTER_LEG, WAIT), ...BUS_LEG],
  "Board a train": [...skipSteps(SCOOTER_LEG, WAIT), ...TRAIN_LEG, PARKING],
  "Whole bus trip": skipSteps(SCOOTER_LEG, WAIT, ...BUS_LEG, WAIT, SCOOTER_LEG, PARKING),
  "Whole train trip": skipSteps(SCOOTER_LEG, WAIT, ...TRAIN_LEG, WAIT, SCOOTER_LEG, PARKING),
  "Forgotten Finish, walk": skipSteps(SCOOTER_LEG, PARKING, WALK, PARKING),
  "Forgotten Finish, bus home": skipSteps(SCOOTER_LEG, WAIT, ...BUS_LEG, { seconds: 3610, speedKmh: 0 }),
  "Cross 25 km/h twice": [20, 29, 20, 29, 20].map((speedKmh) => ({ seconds: 7, speedKmh })),
  "Forgotten, 10 min": [SKIPPED_CRUISE, { seconds: 605, speedKmh: 0, isSkipped: true }],
  "Forgotten, 60 min": [SKIPPED_CRUISE, { seconds: 3610, speedKmh: 0, isSkipped: true }],
  "Never moved, 60 min": skipSteps({ seconds: 3610, speedKmh: 0 }),
  "Flat battery, 60 min": [
    SKIPPED_CRUISE,
    { ...SKIPPED_CRUISE, seconds: 3600, signal: "none" },
    { ...CRUISE, seconds: 1 },
  ],
};
