import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createTestPage, createTestRide } from "../inMemoryServer/fixtures";
import { simulateTimeout } from "../inMemoryServer/InMemoryServer";
import { createErrorResponse } from "../inMemoryServer/state";
import { advanceTime } from "./support/interactions";
import { launchWithRider, PROFILE_DETAILS } from "./support/riderFixtures";
import type { TestPhone } from "./support/TestPhone";

const TITLE = "Around the lake";
const POLYLINE = "_yp_IgdypAgE?gEgE";
const CITY = PROFILE_DETAILS.city;
const NO_REFUSALS = { refusedProfileIds: [], refusedRideIds: [], hiddenRouteRideIds: [] };
/** The query cache is written to storage once a second. */
const WRITE_DELAY_MS = 2000;

async function openPath(path: string) {
  act(() => router.push(path));
  await advanceTime(WRITE_DELAY_MS);
}

/** Caches mara's ride in the feed, on its page, on her profile and in her list of rides. lastPath stays open. */
async function browseFriend(lastPath = "/riders/:rider/rides") {
  const { phone, server, rider } = await launchWithRider("/", {
    followState: "accepted",
    profileDetails: PROFILE_DETAILS,
  });
  const ride = createTestRide({ ownerId: rider.id, title: TITLE, trimmedPolyline: POLYLINE });
  for (const feedRide of [ride, createTestRide({ ownerHandle: "jonas" })]) {
    server.state.rides.set(feedRide.id, feedRide);
  }
  server.stubResponse("GET /profiles/:id/rides", createTestPage([ride]));

  const resolvePath = (path: string) => path.replace(":rider", rider.id).replace(":ride", ride.id);
  for (const path of ["/feed", "/rides/:ride", "/riders/:rider", lastPath]) {
    await openPath(resolvePath(path));
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  }
  return { phone, server, rider, ride, resolvePath };
}

async function refreshQueries(phone: TestPhone) {
  act(() => void phone.rider.queryClient.invalidateQueries());
  await advanceTime(WRITE_DELAY_MS);
}

function setOnline(phone: TestPhone, isOnline: boolean) {
  act(() => phone.fakes.network.store.setState({ isOnline }));
}

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe("after the server refuses a rider's list of rides", () => {
  /** Every other request fails, so that only the refusal can remove anything. */
  async function refuseRides() {
    const app = await browseFriend();
    app.server.overrideRoute("GET /profiles/:id/rides", () => createErrorResponse("not_found"));
    for (const route of ["GET /feed", "GET /rides/:id", "GET /profiles/:id"]) {
      app.server.overrideRoute(route, simulateTimeout);
    }
    await refreshQueries(app.phone);
    return app;
  }

  test("the open list loses its cards", async () => {
    await refuseRides();

    expect(screen.getByText("These rides are private")).toBeOnTheScreen();
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  describe.each(["/feed", "/rides/:ride", "/riders/:rider", "/riders/:rider/rides"])("%s", (path) => {
    test("shows nothing of the rider offline", async () => {
      const { phone, resolvePath } = await refuseRides();
      setOnline(phone, false);

      await openPath(resolvePath(path));

      expect(screen.queryByText(new RegExp(`${TITLE}|${CITY}`))).toBeNull();
    });

    test("shows nothing of the rider offline after a restart", async () => {
      const { phone, resolvePath } = await refuseRides();
      setOnline(phone, false);

      await phone.restartApp(resolvePath(path));
      await advanceTime(100);

      expect(screen.queryByText(new RegExp(`${TITLE}|${CITY}`))).toBeNull();
    });
  });

  test("storage holds no trace of the ride", async () => {
    const { ride } = await refuseRides();

    expect(await readStoredText()).not.toContain(ride.id);
  });

  test("the offline feed keeps other riders' cards", async () => {
    const { phone } = await refuseRides();
    setOnline(phone, false);

    await phone.restartApp("/feed");

    expect(await screen.findByText("jonas")).toBeOnTheScreen();
  });
});

test("a profile that comes without details evicts the rider's rides", async () => {
  const { phone, server, rider, ride } = await browseFriend("/riders/:rider");
  rider.profileDetails = null;
  for (const route of ["GET /feed", "GET /rides/:id", "GET /profiles/:id/rides"]) {
    server.overrideRoute(route, simulateTimeout);
  }

  await refreshQueries(phone);

  expect(await readStoredText()).not.toContain(ride.id);
});

describe("a launch that opens none of the rider's screens", () => {
  test.each([
    ["a refused profile", "refusedProfileIds", "rider", CITY],
    ["a refused ride", "refusedRideIds", "ride", TITLE],
    ["a route whose follow has ended", "hiddenRouteRideIds", "ride", POLYLINE],
  ] as const)("evicts %s", async (_name, field, subject, cachedText) => {
    const app = await browseFriend();
    app.server.overrideRoute("GET /profiles/:id", simulateTimeout);
    app.server.stubResponse("POST /access-checks", { ...NO_REFUSALS, [field]: [app[subject].id] });

    await app.phone.restartApp();
    await advanceTime(WRITE_DELAY_MS);

    expect(await readStoredText()).not.toContain(cachedText);
  });

  test("keeps what the server still allows", async () => {
    const { phone, server } = await browseFriend();
    server.stubResponse("POST /access-checks", NO_REFUSALS);

    await phone.restartApp();
    await advanceTime(WRITE_DELAY_MS);

    expect(await readStoredText()).toContain(POLYLINE);
  });
});
