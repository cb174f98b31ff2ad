import { mergeRanges } from "../timeRanges";
import type { ExcludedRange, RecordingAnalysis } from "../types";
import { TransitDetector, type TransitSettings } from "./TransitDetector";

/** The ranges that a saved ride leaves out unless the rider says otherwise. */
export function proposeTransitRanges(
  { steps }: RecordingAnalysis,
  settings: TransitSettings,
): ExcludedRange[] {
  const detector = new TransitDetector(steps, settings);
  detector.readNewSteps();
  detector.closeLastRange();
  return mergeRanges(detector.listRanges().map((range) => ({ ...range, reason: "transit" })));
}
