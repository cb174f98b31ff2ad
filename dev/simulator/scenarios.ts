import { KMH_PER_MPS } from "@kickwatt/core/units/conversions";
import { SeededRandom } from "./SeededRandom";

export const GPS_SIGNALS = ["good", "weak", "none", "noSpeed", "offTrack"] as const;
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
  "Cross 25 km/h twice": [20, 29, 20, 29, 20].map((speedKmh) => ({ seconds: 7, speedKmh })),
  "Forgotten, 10 min": [SKIPPED_CRUISE, { seconds: 605, speedKmh: 0, isSkipped: true }],
  "Forgotten, 60 min": [SKIPPED_CRUISE, { seconds: 3610, speedKmh: 0, isSkipped: true }],
  "Flat battery, 60 min": [
    SKIPPED_CRUISE,
    { ...SKIPPED_CRUISE, seconds: 3600, signal: "none" },
    { ...CRUISE, seconds: 1 },
  ],
};
