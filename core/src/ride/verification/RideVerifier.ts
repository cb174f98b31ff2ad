import type { RejectReason, RidePoint } from "../../schemas/ride";
import { KMH_PER_MPS } from "../../units/conversions";
import { getReceiverSpeedKmh } from "../interval";
import { MAX_CORRECTION_M, MAX_SPEED_KMH, MIN_POINT_COUNT } from "../thresholds";
import type { Interval, SpeedSample } from "../types";
import { MedianSpeedMonitor } from "./MedianSpeedMonitor";
import { SpeedStepDetector } from "./SpeedStepDetector";
import { PositionJumpDetector } from "./PositionJumpDetector";

/** A receiver's first fixes are still converging, so no interval that touches one is checked. */
const IGNORED_SAMPLE_COUNT = 3;

/** Checks receiver speed and position speed separately, so that a forged or absent speedMs hides nothing. */
export class RideVerifier {
  private readonly receiverSpeed = new MedianSpeedMonitor();
  private readonly positionSpeed = new MedianSpeedMonitor();
  private readonly positionJump = new PositionJumpDetector();
  private readonly speedStep = new SpeedStepDetector();
  private previousPoint: RidePoint | null = null;
  private sampleCount = 0;
  private overspeedDistanceM = 0;
  private hasExcessiveSpeed = false;

  addSample({ point, interval }: SpeedSample): void {
    const { previousPoint } = this;
    this.previousPoint = point;
    this.sampleCount += 1;
    if (this.sampleCount <= IGNORED_SAMPLE_COUNT + 1) return;

    if (!previousPoint || !interval) {
      for (const check of [this.receiverSpeed, this.positionSpeed, this.positionJump, this.speedStep]) {
        check.clearHistory();
      }
      return;
    }

    const receiverKmh = getReceiverSpeedKmh(point);
    if (receiverKmh !== null) this.receiverSpeed.addSpeed(receiverKmh, interval.seconds);
    this.positionSpeed.addSpeed(interval.speedKmh, interval.seconds);
    this.positionJump.addInterval(previousPoint, point, interval);
    this.speedStep.addInterval(interval);
    this.checkMedianSpeeds(interval);
  }

  /** pointCount is the number of stored points, including those that were skipped as outliers. */
  getRejectReason(pointCount: number, topSpeedKmh: number): RejectReason | null {
    if (pointCount < MIN_POINT_COUNT) return "too_few_points";
    if (topSpeedKmh > MAX_SPEED_KMH || this.hasExcessiveSpeed || this.positionJump.hasDetected) {
      return "speed_too_high";
    }
    const hasExcessiveAcceleration =
      this.receiverSpeed.hasExcessiveAcceleration ||
      this.positionSpeed.hasExcessiveAcceleration ||
      this.speedStep.hasDetected;
    return hasExcessiveAcceleration ? "acceleration_too_high" : null;
  }

  private checkMedianSpeeds(interval: Interval): void {
    const positionMedianKmh = this.positionSpeed.medianKmh ?? 0;
    if (positionMedianKmh > MAX_SPEED_KMH) {
      this.overspeedDistanceM += Math.min(
        interval.distanceM,
        (positionMedianKmh / KMH_PER_MPS) * interval.seconds,
      );
    } else {
      this.overspeedDistanceM = 0;
    }
    this.hasExcessiveSpeed ||=
      (this.receiverSpeed.medianKmh ?? 0) > MAX_SPEED_KMH || this.overspeedDistanceM > MAX_CORRECTION_M;
  }
}
