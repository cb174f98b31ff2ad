import { KMH_PER_MPS, roundToDecimals, SECOND_MS } from "../../units/conversions";
import { FixSequencer } from "../FixSequencer";
import { exceedsMaxAcceleration } from "../interval";
import { SpeedEstimator } from "../SpeedEstimator";
import { MIN_GAP_SECONDS, MIN_INTERVAL_MS } from "../thresholds";
import { overlapsAnyRange } from "../timeRanges";
import type { SpeedSample } from "../types";
import { filterRecordingPoints, type RideRecording } from "../verifyRide";

/** 2 s at 1 Hz. A single interval mostly measures the receiver's noise. */
const MIN_WINDOW_MS = 2 * MIN_INTERVAL_MS;
/** 18 km/h lost in 2 s, which a scooter that is limited to 20 km/h can still reach. */
export const HARD_STOP_MPS2 = 2.5;
/** The top speed is a 3 s mean, so a true single sample can exceed it slightly. */
const TOP_SPEED_TOLERANCE_KMH = 5;
/** Android reports an unknown speed as 0. A 0 is ignored when the next interval is faster than this. */
const FALSE_ZERO_SPEED_KMH = 10;

export interface AccelerationSample {
  /** Epoch milliseconds of the window's bounds. */
  startTimeMs: number;
  endTimeMs: number;
  /** Negative while braking. */
  accelerationMps2: number;
}

export interface AccelerationAnalysis {
  samples: AccelerationSample[];
  maxAccelerationMps2: number;
  /** A positive magnitude. */
  maxBrakingMps2: number;
  hardStopCount: number;
}

/** False across a gap, and across a change of speed in either direction that no scooter can make. */
function isContinuous(previous: SpeedSample, { interval, speedKmh }: SpeedSample): boolean {
  if (!interval || interval.seconds >= MIN_GAP_SECONDS) return false;
  return !exceedsMaxAcceleration(0, Math.abs(speedKmh - previous.speedKmh), interval.seconds);
}

function listSpeedSamples(recording: RideRecording): SpeedSample[] {
  const estimator = new SpeedEstimator();
  const sequencer = new FixSequencer(recording.manualPauses);
  return filterRecordingPoints(recording)
    .filter((point) => sequencer.classifyFix(point.t) !== "skip")
    .map((point) => estimator.estimateSpeed(point));
}

/** Runs of consecutive receiver speeds. Displacement speed is a 5 s mean, which hides acceleration. */
function listReceiverRuns(samples: SpeedSample[], topSpeedKmh: number): SpeedSample[][] {
  const runs: SpeedSample[][] = [];
  let previous: SpeedSample | null = null;
  for (const [index, sample] of samples.entries()) {
    const nextIntervalKmh = samples[index + 1]?.interval?.speedKmh ?? 0;
    const isFalseZero = sample.speedKmh === 0 && nextIntervalKmh > FALSE_ZERO_SPEED_KMH;
    if (
      sample.source !== "receiver" ||
      isFalseZero ||
      sample.speedKmh > topSpeedKmh + TOP_SPEED_TOLERANCE_KMH
    ) {
      previous = null;
      continue;
    }
    if (!previous || !isContinuous(previous, sample)) runs.push([]);
    runs.at(-1)?.push(sample);
    previous = sample;
  }
  return runs;
}

function measureAccelerations(run: SpeedSample[]): AccelerationSample[] {
  return run.flatMap((start, index) => {
    // Samples are at least MIN_INTERVAL_MS apart, so the window ends at one of the next two.
    const end = run.slice(index + 1, index + 3).find(({ point }) => point.t - start.point.t >= MIN_WINDOW_MS);
    if (!end) return [];
    const seconds = (end.point.t - start.point.t) / SECOND_MS;
    // Rounded as it is shown, so that the strongest braking and the hard-stop count agree.
    const accelerationMps2 = roundToDecimals((end.speedKmh - start.speedKmh) / KMH_PER_MPS / seconds, 1);
    return { startTimeMs: start.point.t, endTimeMs: end.point.t, accelerationMps2 };
  });
}

/** Hard windows that overlap or touch belong to one stop. */
function countHardStops(samples: AccelerationSample[]): number {
  const hardSamples = samples.filter(({ accelerationMps2 }) => accelerationMps2 <= -HARD_STOP_MPS2);
  return hardSamples.filter(
    ({ startTimeMs }, index) => startTimeMs > (hardSamples[index - 1]?.endTimeMs ?? -Infinity),
  ).length;
}

/** Leaves out the excluded ranges and speeds above topSpeedKmh. Returns null without consecutive receiver speeds. */
export function analyzeAcceleration(
  recording: RideRecording,
  topSpeedKmh: number,
): AccelerationAnalysis | null {
  const { excludedRanges = [] } = recording;
  const samples = listReceiverRuns(listSpeedSamples(recording), topSpeedKmh)
    .flatMap(measureAccelerations)
    .filter(
      ({ startTimeMs, endTimeMs }) =>
        !overlapsAnyRange({ startedAtMs: startTimeMs, endedAtMs: endTimeMs }, excludedRanges),
    );
  if (samples.length === 0) return null;
  return {
    samples,
    maxAccelerationMps2: samples.reduce((max, sample) => Math.max(max, sample.accelerationMps2), 0),
    maxBrakingMps2: samples.reduce((max, sample) => Math.max(max, -sample.accelerationMps2), 0),
    hardStopCount: countHardStops(samples),
  };
}
