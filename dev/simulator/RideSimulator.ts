import type { RidePoint } from "@kickwatt/core/schemas/ride";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Fakes } from "../fakes/createFakes";
import type { GpsSignal, ScenarioStep } from "./scenarios";
import { SeededRandom } from "./SeededRandom";
import { BERLIN_CENTRE, SimulatedScooter } from "./SimulatedScooter";

const WEAK_SIGNAL_ACCURACY_M = 45;

/** Feeds the fake location and motion services once a second while a ride is tracked. */
export class RideSimulator {
  readonly store = createStore<{ speedKmh: number; signal: GpsSignal }>(() => ({
    speedKmh: 22,
    signal: "good",
  }));
  /** Persisted, so that a ride after a reload does not overlap one that was fast-forwarded. */
  private readonly clock = createStore(
    persist(() => ({ offsetMs: 0 }), { name: "dev/clock", storage: createJSONStorage(() => AsyncStorage) }),
  );
  private scooter = new SimulatedScooter(BERLIN_CENTRE, new SeededRandom(Date.now()));
  /** One entry for each remaining second of the running scenario. */
  private script: ScenarioStep[] = [];

  constructor(private readonly fakes: Pick<Fakes, "location" | "motion">) {
    setInterval(() => {
      if (fakes.location.store.getState().isTracking) void fakes.location.emitFixes(this.simulateSecond());
    }, SECOND_MS);
  }

  readonly getNowMs = (): number => Date.now() + this.clock.getState().offsetMs;

  /** Ends the running scenario. */
  setTargetSpeed(speedKmh: number): void {
    this.script = [];
    this.store.setState({ speedKmh });
  }

  playScenario(steps: ScenarioStep[]): void {
    this.script = steps.flatMap((step) => Array<ScenarioStep>(step.seconds).fill(step));
  }

  /** Moves the scooter to a stored point, so that a restored ride continues without a jump. */
  continueFrom(point: RidePoint): void {
    this.scooter = new SimulatedScooter(point, new SeededRandom(point.t));
  }

  /** Moves the app's clock forward and delivers the fixes of that time in one batch. */
  fastForward(seconds: number): Promise<void> {
    const fixes = Array.from({ length: seconds }).flatMap(() => {
      this.clock.setState(({ offsetMs }) => ({ offsetMs: offsetMs + SECOND_MS }));
      return this.simulateSecond();
    });
    return this.fakes.location.emitFixes(fixes);
  }

  private simulateSecond(): RidePoint[] {
    const step = this.script.shift();
    if (step) this.store.setState({ speedKmh: step.speedKmh, signal: step.signal ?? "good" });

    const { speedKmh, signal } = this.store.getState();
    const point = this.scooter.advanceSecond(this.getNowMs(), speedKmh);
    if (point.accelMag !== null) this.fakes.motion.readings.emitEvent(point.accelMag);
    if (signal === "none") return [];
    return [signal === "weak" ? { ...point, accuracyM: WEAK_SIGNAL_ACCURACY_M } : point];
  }
}
