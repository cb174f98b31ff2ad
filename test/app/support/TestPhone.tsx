import path from "node:path";
import { AppProviders } from "@kickwatt/client/src/composition/AppProviders";
import { createAppServices, type AppServices } from "@kickwatt/client/src/composition/createAppServices";
import { writeStoredSession } from "@kickwatt/client/src/features/auth/storedSession";
import type { Profile } from "@kickwatt/core/schemas/profile";
import { createStraightTrack, TRACK_ORIGIN, type TrackLeg } from "@kickwatt/core/testing/syntheticTrack";
import { createFakes } from "@kickwatt/dev/fakes/createFakes";
import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { InMemoryServer } from "../../inMemoryServer/InMemoryServer";
import { advanceTime } from "./interactions";
import { openSqlJsDatabase } from "./openSqlJsDatabase";

const ROUTE_DIRECTORY = path.join(__dirname, "../../../client/app");

const runningPhones = new Set<TestPhone>();

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2026, 5, 17, 10) });
});

afterEach(() => {
  for (const phone of runningPhones) phone.killApp();
});

/** The whole app on fakes, an in-memory server and a fake clock. SQLite and AsyncStorage survive killApp. */
export class TestPhone {
  readonly server = new InMemoryServer();
  readonly fakes = createFakes();
  readonly database = openSqlJsDatabase();
  private runningServices: AppServices | null = null;
  private renderedApp: { unmount: () => void } | null = null;
  private position = TRACK_ORIGIN;

  get services() {
    if (!this.runningServices) throw new Error("launchApp has not been called");
    return this.runningServices;
  }

  /** The services of the signed-in rider. */
  get rider() {
    const session = this.services.session.store.getState();
    if (session.status !== "signedIn") throw new Error(`The session status is ${session.status}`);
    return session.rider;
  }

  /** Creates a rider with one scooter on the server, and stores the session for the next launch. */
  async createSignedInRider(profileOverrides: Partial<Profile> = {}) {
    const rider = this.server.createRider(profileOverrides);
    await writeStoredSession(this.fakes.sessionTokenStore, rider);
    return rider;
  }

  /** A headless start: the services run and no screen is mounted. */
  async startServices() {
    const services = createAppServices({
      ...this.fakes,
      serverUrl: "https://kickwatt.example",
      getNowMs: () => Date.now(),
      openDatabase: () => this.database,
      http: this.fakes.network.wrapHttpClient(this.server),
    });
    this.runningServices = services;
    runningPhones.add(this);
    await new Promise((resolve) => services.session.store.subscribe(resolve));
  }

  async launchApp(initialUrl = "/") {
    await this.startServices();
    const { services } = this;
    this.renderedApp = renderRouter(ROUTE_DIRECTORY, {
      initialUrl,
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    });
    await advanceTime(0);
  }

  /** Process death: timers and subscriptions end, and nothing more is written. */
  killApp() {
    if (this.services.session.store.getState().status === "signedIn") this.rider.stopServices();
    // cleanup() would leave an asynchronous act() scope open, which overlaps that of the next launch.
    this.renderedApp?.unmount();
    // Clearing the timers also resets the fake clock.
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    runningPhones.delete(this);
  }

  async restartApp(initialUrl = "/") {
    this.killApp();
    await this.launchApp(initialUrl);
  }

  /** Rides on from the last position, advancing the clock and delivering one fix a second. */
  async rideLegs(...legs: TrackLeg[]) {
    const points = createStraightTrack(legs, { startedAtMs: Date.now(), origin: this.position }).slice(1);
    await act(async () => {
      for (const point of points) {
        // The asynchronous variant would let React render the Ride screen for each fix, which takes most of the time.
        jest.advanceTimersByTime(point.t - Date.now());
        if (point.accelMag !== null) this.fakes.motion.readings.emitEvent(point.accelMag);
        await this.fakes.location.emitFixes([point]);
        this.position = point;
      }
      await jest.advanceTimersByTimeAsync(0);
    });
  }
}

/** Launches the app for a new free rider who has one scooter. */
export async function launchSignedInApp(profileOverrides: Partial<Profile> = {}) {
  const phone = new TestPhone();
  await phone.createSignedInRider(profileOverrides);
  await phone.launchApp();
  return phone;
}
