import { removeTrailingItems } from "./sortedArrays";

const MIN_HYSTERESIS_M = 5;
/** A receiver's altitude drifts by up to this many times its noise on level ground. */
const HYSTERESIS_PER_NOISE = 14;

interface ClimbState {
  t: number;
  gainM: number;
  isClimbing: boolean;
  /** The altitude relative to the top of the current climb, or to the lowest point since the last one. */
  offsetM: number;
}

const INITIAL_STATE: ClimbState = { t: -Infinity, gainM: 0, isClimbing: false, offsetM: 0 };

/**
 * Sums the climbs that exceed a hysteresis, each in full. With a hysteresis of 5 m, the altitudes 0, 4, 0, 8, 6 and
 * 12 m are one climb of 12 m.
 */
export class ClimbTracker {
  /** The state after each altitude, so that the latest ones can be taken back. */
  private readonly states: ClimbState[] = [];
  private previousAltitudeM: number | null = null;

  addAltitude(t: number, altitudeM: number, noiseM: number): void {
    const previous = this.states.at(-1) ?? INITIAL_STATE;
    const offsetM = previous.offsetM + (altitudeM - (this.previousAltitudeM ?? altitudeM));
    this.previousAltitudeM = altitudeM;

    const hysteresisM = Math.max(MIN_HYSTERESIS_M, noiseM * HYSTERESIS_PER_NOISE);
    const isRise = offsetM > 0;
    const isClimbing = Math.abs(offsetM) >= hysteresisM ? isRise : previous.isClimbing;
    const gainM = previous.gainM + (isClimbing && isRise ? offsetM : 0);
    const isNewExtreme = isClimbing === isRise;
    this.states.push({ t, gainM, isClimbing, offsetM: isNewExtreme ? 0 : offsetM });
  }

  getGainM(): number {
    return this.states.at(-1)?.gainM ?? 0;
  }

  removeAfter(timeMs: number): void {
    removeTrailingItems(this.states, ({ t }) => t > timeMs);
  }

  /** Keeps the change up to the next altitude out of the gain. */
  skipNextChange(): void {
    this.previousAltitudeM = null;
  }
}
