import { KMH_PER_MS } from "@kickwatt/core/units/conversions";
import { SeededRandom } from "./SeededRandom";

export type GpsSignal = "good" | "weak" | "none";

export interface ScenarioStep {
  seconds: number;
  speedKmh: number;
  signal?: GpsSignal;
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
    steps.push({ speedKmh, seconds: Math.ceil(stepM / (speedKmh / KMH_PER_MS)) });
    remainingM -= stepM;
    if (remainingM > 0 && random.drawChance(0.25))
      steps.push({ speedKmh: 0, seconds: Math.round(random.drawBetween(12, 40)) });
  }
  return [...steps, { speedKmh: 0, seconds: 6 }];
}

/** The scripts that the dev panel offers, by label. */
export const SCENARIOS: Record<string, ScenarioStep[]> = {
  "City ride, 2 km": createCityScenario(new SeededRandom(1), 2000, 25),
  "Commute, 10 km": createCityScenario(new SeededRandom(2), 10_000, 25),
};
