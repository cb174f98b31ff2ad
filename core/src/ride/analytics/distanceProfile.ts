import type { TrackSection } from "../types";

export interface ProfilePoint {
  distanceM: number;
  value: number;
}

/** About one point for every 3 pt of a chart's width. */
const BUCKET_COUNT = 110;

/** Averages points, in order of distance, within equal segments. The result keeps their first and last distance. */
function averageByDistance(points: ProfilePoint[]): ProfilePoint[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || last.distanceM === first.distanceM) return [];

  const bucketLengthM = (last.distanceM - first.distanceM) / BUCKET_COUNT;
  const buckets = new Map<number, { sum: number; count: number }>();
  for (const { distanceM, value } of points) {
    const index = Math.round((distanceM - first.distanceM) / bucketLengthM);
    const { sum, count } = buckets.get(index) ?? { sum: 0, count: 0 };
    buckets.set(index, { sum: sum + value, count: count + 1 });
  }
  return [...buckets].map(([index, { sum, count }]) => ({
    distanceM: first.distanceM + index * bucketLengthM,
    value: sum / count,
  }));
}

/** Metres above the start over distance, since a phone's absolute altitude can be tens of metres off. Empty for a ride without altitude. */
export function createElevationProfile(sections: readonly TrackSection[]): ProfilePoint[] {
  const points = sections
    .flat()
    .flatMap(({ distanceM, altitudeM }) => (altitudeM === null ? [] : { distanceM, value: altitudeM }));
  // A ride's first fixes have no mean altitude yet, so the profile starts at the first that is known.
  const profile = points[0] ? averageByDistance([{ distanceM: 0, value: points[0].value }, ...points]) : [];
  const startAltitudeM = profile[0]?.value ?? 0;
  return profile.map(({ distanceM, value }) => ({ distanceM, value: value - startAltitudeM }));
}

/** Speed in km/h over distance, capped at topSpeedKmh. */
export function createSpeedProfile(sections: readonly TrackSection[], topSpeedKmh: number): ProfilePoint[] {
  return averageByDistance(
    sections.flat().map(({ distanceM, speedKmh }) => ({ distanceM, value: Math.min(speedKmh, topSpeedKmh) })),
  );
}
