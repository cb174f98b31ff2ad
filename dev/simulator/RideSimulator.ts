import type { RidePoint } from "@kickwatt/core/schemas/ride";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Fakes } from "../fakes/createFakes";
import type { GpsSignal, ScenarioStep } from "./scenarios";
import { SeededRandom } from "./SeededRandom";
import { SimulatedReceiver } from "./SimulatedReceiver";
import { BERLIN_CENTRE, SimulatedScooter } from "./SimulatedScooter";

const SHAKING_ACCEL_MAG = { min: 7, max: 13 };

interface SimulatorState {
  speedKmh: number;
  signal: GpsSignal;
  isStorageFull: boolean;
}

/** Feeds the fake location and motion services once a second while a ride is tracked. */
export class RideSimulator {
  readonly store = createStore<SimulatorState>(() => ({
    speedKmh: 22,
    signal: "good",
    isStorageFull: false,
  }));
  /** Persisted, so that a ride after a reload does not overlap one that was fast-forwarded. */
  private readonly clock = createStore(
    persist(() => ({ offsetMs: 0 }), { name: "dev/clock", storage: createJSONStorage(() => AsyncStorage) }),
  );
  private readonly random = new SeededRandom(Date.now());
  private readonly receiver = new SimulatedReceiver();
  private scooter = new SimulatedScooter(BERLIN_CENTRE, this.random);
  /** One entry for each remaining second of the running scenario. */
  private script: ScenarioStep[] = [];
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly fakes: Pick<Fakes, "location" | "motion">) {
    this.restartTimer();
  }

  readonly getNowMs = (): number => Date.now() + this.clock.getState().offsetMs;

  /** Ends the running scenario. */
  setTargetSpeed(speedKmh: number): void {
    this.script = [];
    this.store.setState({ speedKmh });
  }

  /** Resolves once the scenario's leading skipped steps have passed. The rest plays in real time. */
  playScenario(steps: ScenarioStep[]): Promise<void> {
    this.script = steps.flatMap((step) => Array<ScenarioStep>(step.seconds).fill(step));
    const realTimeIndex = this.script.findIndex((step) => !step.isSkipped);
    return this.fastForward(realTimeIndex === -1 ? this.script.length : realTimeIndex);
  }

  /** Changes the app's clock without riding, as a change in the phone's settings does. */
  shiftClock(durationMs: number): void {
    this.clock.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs }));
  }

  /** Moves the scooter to a stored point, so that a restored ride continues without a jump. */
  continueFrom(point: RidePoint): void {
    this.scooter = new SimulatedScooter(point, new SeededRandom(point.t));
  }

  /** Moves the app's clock forward and delivers the fixes of that time in one batch. */
  fastForward(seconds: number): Promise<void> {
    const startMs = this.getNowMs();
    const fixes = Array.from({ length: seconds }).flatMap((_, index) =>
      this.simulateSecond(startMs + (index + 1) * SECOND_MS),
    );
    this.shiftClock(seconds * SECOND_MS);
    this.restartTimer();
    return this.fakes.location.emitFixes(fixes);
  }

  /** The next fix follows one second from now, which is how far the scooter will have moved. */
  private restartTimer(): void {
    const { location } = this.fakes;
    clearInterval(this.timer);
    this.timer = setInterval(() => {
      if (location.store.getState().isTracking) void location.emitFixes(this.simulateSecond(this.getNowMs()));
    }, SECOND_MS);
  }

  private simulateSecond(timeMs: number): RidePoint[] {
    const step = this.script.shift();
    if (step) this.store.setState({ speedKmh: step.speedKmh, signal: step.signal ?? "good" });

    const { speedKmh, signal } = this.store.getState();
    const point = this.scooter.advanceSecond(timeMs, speedKmh);
    const accelMag = step?.isShaking
      ? this.random.drawBetween(SHAKING_ACCEL_MAG.min, SHAKING_ACCEL_MAG.max)
      : point.accelMag;
    if (accelMag !== null) this.fakes.motion.readings.emitEvent(accelMag);
    return this.receiver.receiveFixes(point, signal);
  }
}
