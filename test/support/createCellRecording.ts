import { createRecording } from "@kickwatt/core/testing/syntheticTrack";
import { h3 } from "@kickwatt/core/territory/h3";
import { createSteadyRecording } from "./createSteadyRecording";

/** A ride due north that ends just before it would enter one more cell than cellCount. */
export function createCellRecording(cellCount: number, startedAtMs = Date.now()) {
  const cellIds = new Set<string>();
  const { points } = createSteadyRecording({ distanceM: cellCount * 450, startedAtMs });
  return createRecording(
    points.filter(({ lat, lon }) => cellIds.add(h3.latLngToCell(lat, lon, 9)).size <= cellCount),
  );
}
