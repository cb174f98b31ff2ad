import { measureRide } from "./measureRide";
import { findLastMovedAtMs, measureTravel } from "./steps";
import { MIN_SECTION_LENGTH_M } from "./thresholds";
import { subtractRange } from "./timeRanges";
import { findTrailingWalk, type TrailingWalk } from "./trailingWalk";
import { proposeTransitRanges } from "./transit/proposeTransitRanges";
import type { TransitSettings } from "./transit/TransitDetector";
import type { RecordingAnalysis, RideResult } from "./types";
import { analyzeRecording, type RideRecording } from "./verifyRide";

/** A ride that finishes itself ends at its last movement, by scooter or by any other vehicle. */
export type RideEnd = "now" | "lastMovement";

export interface FinishPreview {
  /** Its excludedRanges are the proposed transit ranges. */
  recording: Required<RideRecording>;
  /** Lets measureRide apply other ranges. */
  analysis: RecordingAnalysis;
  /** Equals verifyRide(recording). */
  result: RideResult;
  trailingWalk: TrailingWalk | null;
  hasMoved: boolean;
}

/** Measures a recording as the app saves it by default. */
export function createFinishPreview(
  wholeRecording: RideRecording,
  settings: TransitSettings,
  end: RideEnd = "now",
): FinishPreview {
  const wholeAnalysis = analyzeRecording(wholeRecording);
  const lastMovedAtMs = findLastMovedAtMs(wholeAnalysis.steps) ?? wholeRecording.startedAtMs;
  const endedAtMs = end === "now" ? wholeRecording.endedAtMs : lastMovedAtMs;
  // The ranges come from the whole recording, because the stop after a vehicle marks the end of its range.
  const excludedRanges = subtractRange(proposeTransitRanges(wholeAnalysis, settings), {
    startedAtMs: endedAtMs,
    endedAtMs: Infinity,
  });
  const recording = { ...wholeRecording, endedAtMs, excludedRanges };
  const analysis = end === "now" ? wholeAnalysis : analyzeRecording(recording);
  return {
    recording,
    analysis,
    result: measureRide(analysis, excludedRanges),
    trailingWalk: findTrailingWalk(analysis, excludedRanges),
    hasMoved: measureTravel(analysis.steps).distanceM >= MIN_SECTION_LENGTH_M,
  };
}
