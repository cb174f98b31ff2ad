import type { RidePoint } from "../../schemas/ride";
import { KMH_PER_MPS } from "../../units/conversions";
import { getReceiverSpeedKmh } from "../interval";
import { MAX_CORRECTION_M, MAX_SPEED_KMH } from "../thresholds";
import type { Interval, RuleViolation, SpeedSample } from "../types";
import { MedianSpeedMonitor } from "./MedianSpeedMonitor";
import { PositionJumpDetector } from "./PositionJumpDetector";
import { SpeedStepDetector } from "./SpeedStepDetector";

/** A receiver's first fixes are still converging, so no interval that touches one is checked. */
const IGNORED_SAMPLE_COUNT = 3;
/** The fixes that two consecutive 5-interval medians are based on. */
const VIOLATION_POINT_COUNT = 7;

/** Checks receiver speed and position speed separately, so that a forged or absent speedMs hides nothing. */
export class RideVerifier {
  readonly violations: RuleViolation[] = [];
  private readonly receiverSpeed = new MedianSpeedMonitor();
  private readonly positionSpeed = new MedianSpeedMonitor();
  private readonly positionJump = new PositionJumpDetector();
  private readonly speedStep = new SpeedStepDetector();
  private readonly recentPoints: RidePoint[] = [];
  private sampleCount = 0;
  private overspeedDistanceM = 0;

  addSample({ point, interval }: SpeedSample): void {
    const previousPoint = this.recentPoints.at(-1);
    this.recentPoints.push(point);
    if (this.recentPoints.length > VIOLATION_POINT_COUNT) this.recentPoints.shift();
    this.sampleCount += 1;
    if (this.sampleCount <= IGNORED_SAMPLE_COUNT + 1) return;

    if (!previousPoint || !interval) {
      for (const check of [this.receiverSpeed, this.positionSpeed, this.positionJump, this.speedStep]) {
        check.clearHistory();
      }
      return;
    }

    const receiverKmh = getReceiverSpeedKmh(point);
    if (receiverKmh !== null) this.checkReceiverSpeed(receiverKmh, interval.seconds);
    this.checkPositionSpeed(interval);
    const jump = this.positionJump.confirmJump(previousPoint, point, interval);
    if (jump) this.violations.push({ ...jump, reason: "speed_too_high" });
  }

  private checkReceiverSpeed(speedKmh: number, seconds: number): void {
    this.receiverSpeed.addSpeed(speedKmh, seconds);
    // The median outlasts fixes without a speed, so only a fast fix may report it.
    const isTooFast = Math.min(speedKmh, this.receiverSpeed.medianKmh ?? 0) > MAX_SPEED_KMH;
    if (isTooFast) this.reportViolation("speed_too_high");
    if (this.receiverSpeed.hasExcessiveAcceleration()) this.reportViolation("acceleration_too_high");
  }

  private checkPositionSpeed(interval: Interval): void {
    this.positionSpeed.addSpeed(interval.speedKmh, interval.seconds);
    const medianKmh = this.positionSpeed.medianKmh ?? 0;
    const medianDistanceM = Math.min(interval.distanceM, (medianKmh / KMH_PER_MPS) * interval.seconds);
    this.overspeedDistanceM = medianKmh > MAX_SPEED_KMH ? this.overspeedDistanceM + medianDistanceM : 0;
    if (this.overspeedDistanceM > MAX_CORRECTION_M) this.reportViolation("speed_too_high");

    const hasSpeedStep = this.speedStep.detectStep(interval);
    if (hasSpeedStep || this.positionSpeed.hasExcessiveAcceleration()) {
      this.reportViolation("acceleration_too_high");
    }
  }

  private reportViolation(reason: RuleViolation["reason"]): void {
    const timesMs = this.recentPoints.map((point) => point.t);
    this.violations.push({ reason, startedAtMs: Math.min(...timesMs), endedAtMs: Math.max(...timesMs) });
  }
}
