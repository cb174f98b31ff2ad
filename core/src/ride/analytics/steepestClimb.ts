import { SECOND_MS } from "../../units/conversions";
import type { RideResult, TrackSection } from "../types";
import { isStopEnd } from "./trackSegments";

export const MIN_CLIMB_LENGTH_M = 100;
/** A smaller rise is within the error of GPS altitude. The elevation gain ignores it too. */
export const MIN_CLIMB_RISE_M = 5;
/** A segment that needs longer to rise by MIN_CLIMB_RISE_M has a grade under 0.5%. */
const MAX_CLIMB_LENGTH_M = 1000;
/** A receiver's first altitudes can be 40 m off, and they stay in the rolling mean for another 30 s. */
const START_HOLDOFF_MS = 60 * SECOND_MS;
/** The altitude drifts during a stop, and that drift stays in the rolling mean for 30 s. */
const STOP_HOLDOFF_MS = 30 * SECOND_MS;

interface Climb {
  startDistanceM: number;
  lengthM: number;
  riseM: number;
  gradePercent: number;
}

interface AltitudeSample {
  distanceM: number;
  altitudeM: number;
}

/** The segments between a section's stops and its points without altitude, each without its holdoff. */
function listAltitudeRuns(section: TrackSection): AltitudeSample[][] {
  const runs: AltitudeSample[][] = [];
  let ignoredUntilMs = 0;
  for (const [index, { t, distanceM, altitudeM }] of section.entries()) {
    const isAfterStop = isStopEnd(section, index);
    if (index === 0 || isAfterStop) {
      runs.push([]);
      ignoredUntilMs = Math.max(ignoredUntilMs, t + (isAfterStop ? STOP_HOLDOFF_MS : START_HOLDOFF_MS));
    }
    if (altitudeM === null) runs.push([]);
    else if (t >= ignoredUntilMs) runs.at(-1)?.push({ distanceM, altitudeM });
  }
  return runs;
}

/** For each sample of run, the shortest segment from it that is long and high enough to be a climb. */
function listClimbs(run: AltitudeSample[]): Climb[] {
  return run.flatMap((start, startIndex) => {
    for (let endIndex = startIndex + 1; endIndex < run.length; endIndex++) {
      const end = run[endIndex] ?? start;
      const lengthM = end.distanceM - start.distanceM;
      const riseM = end.altitudeM - start.altitudeM;
      if (lengthM > MAX_CLIMB_LENGTH_M) break;
      if (lengthM >= MIN_CLIMB_LENGTH_M && riseM >= MIN_CLIMB_RISE_M) {
        return { startDistanceM: start.distanceM, lengthM, riseM, gradePercent: (riseM / lengthM) * 100 };
      }
    }
    return [];
  });
}

/** Returns null for a flat ride, for one whose rises are all within its altitude noise, and for one without altitude. */
export function findSteepestClimb({
  sections,
  metrics,
}: Pick<RideResult, "sections" | "metrics">): Climb | null {
  if (metrics.elevGainM === 0) return null;
  const climbs = sections.flatMap(listAltitudeRuns).flatMap(listClimbs);
  return climbs.sort((a, b) => b.gradePercent - a.gradePercent)[0] ?? null;
}
