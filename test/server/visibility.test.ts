import { computeDistanceM } from "@kickwatt/core/geo/coordinates";
import { decodePolyline } from "@kickwatt/core/geo/paths";
import type { Visibility } from "@kickwatt/core/schemas/profile";
import { beforeAll, describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { createFollow } from "./support/createFollow";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const { createRider, sendRequest } = server;

/** A "pending" viewer's follow was never answered by the owner. A public profile accepts it automatically. */
type ViewerKind = "owner" | "follower" | "pending" | "stranger" | "blocked" | "blocker";
type Access = "all" | "route" | "metrics" | "handle" | "unlisted";

const ACCESS_TABLE: [Visibility, ViewerKind, Access, isInFeed: boolean][] = [
  ["private", "owner", "all", false],
  ["private", "follower", "handle", false],
  ["private", "pending", "handle", false],
  ["private", "stranger", "handle", false],
  ["private", "blocked", "handle", false],
  ["private", "blocker", "unlisted", false],
  ["followers", "owner", "all", false],
  ["followers", "follower", "route", true],
  ["followers", "pending", "handle", false],
  ["followers", "stranger", "handle", false],
  ["followers", "blocked", "handle", false],
  ["followers", "blocker", "unlisted", false],
  ["public", "owner", "all", false],
  ["public", "follower", "route", true],
  ["public", "pending", "metrics", true],
  ["public", "stranger", "metrics", false],
  ["public", "blocked", "handle", false],
  ["public", "blocker", "unlisted", false],
];

const STATUS_TABLE: Record<string, Record<Access, number>> = {
  "GET /profiles/:owner": { all: 200, route: 200, metrics: 200, handle: 200, unlisted: 200 },
  "GET /profiles/:owner/rides": { all: 200, route: 200, metrics: 200, handle: 404, unlisted: 404 },
  "GET /profiles/:owner/badges": { all: 200, route: 200, metrics: 200, handle: 404, unlisted: 404 },
  "GET /rides/:ride": { all: 200, route: 200, metrics: 200, handle: 404, unlisted: 404 },
  "GET /rides/:ride/volts": { all: 200, route: 200, metrics: 200, handle: 404, unlisted: 404 },
  "POST /rides/:ride/volt": { all: 403, route: 200, metrics: 200, handle: 404, unlisted: 404 },
  "DELETE /rides/:ride/volt": { all: 403, route: 200, metrics: 200, handle: 404, unlisted: 404 },
  "GET /rides/:ride/points": { all: 200, route: 404, metrics: 404, handle: 404, unlisted: 404 },
  "GET /rides/:ride/rank": { all: 200, route: 404, metrics: 404, handle: 404, unlisted: 404 },
  "GET /rides/:ride/gpx": { all: 200, route: 404, metrics: 404, handle: 404, unlisted: 404 },
};
const LIST_ROUTES = ["GET /feed", "GET /rides", "GET /activity", "GET /rides/:viewerRide/volts"];
const TITLE = "<b>To work</b> $t(title) {{count}}'; --";

/**
 * Both riders are Pro, so that no refusal comes from the paywall.
 * The owner gives the viewer's ride a volt, so that "Volt back" can name the owner's ride.
 */
async function createScenario(visibility: Visibility, viewerKind: ViewerKind) {
  const owner = await createRider({ visibility, isPro: true });
  const viewer = viewerKind === "owner" ? owner : await createRider({ visibility: "public", isPro: true });
  const recording = createSteadyRecording({ distanceM: 2000, speedKmh: 36 });
  const ride = await server.uploadRide(owner, recording);
  await sendRequest(owner, `PATCH /rides/${ride.id}`, { title: TITLE });
  const viewerRide =
    viewer === owner ? ride : await server.uploadRide(viewer, createSteadyRecording({ distanceM: 250 }));
  await sendRequest(owner, `POST /rides/${viewerRide.id}/volt`);

  if (["follower", "blocked", "blocker"].includes(viewerKind)) await createFollow(server, viewer, owner);
  if (viewerKind === "pending") await sendRequest(viewer, `PUT /follows/${owner.id}`);
  if (viewerKind === "blocked") await sendRequest(owner, `PUT /blocks/${viewer.id}`);
  if (viewerKind === "blocker") await sendRequest(viewer, `PUT /blocks/${owner.id}`);

  const callRoute = (route: string, body?: unknown) =>
    sendRequest(
      viewer,
      route.replace(":owner", owner.id).replace(":ride", ride.id).replace(":viewerRide", viewerRide.id),
      body,
    );
  return { owner, viewer, recording, ride, viewerRide, callRoute };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Returns every value of fieldName, at any depth, in the responses of all routes that can hold the owner's ride. */
async function collectFieldValues({ callRoute, ride, viewerRide }: Scenario, fieldName: string) {
  const values = new Set<string>();
  for (const route of [...Object.keys(STATUS_TABLE), ...LIST_ROUTES]) {
    JSON.stringify((await callRoute(route)).body, function (key, value) {
      const isOtherRide = this.id === viewerRide.id && viewerRide !== ride;
      if (key === fieldName && value !== null && !isOtherRide) values.add(value);
      return value;
    });
  }
  return [...values];
}

describe.each(ACCESS_TABLE)(
  "%s profile, %s viewer: access %s",
  async (visibility, viewerKind, access, isInFeed) => {
    const scenario = await createScenario(visibility, viewerKind);
    const { owner, ride, callRoute } = scenario;
    const isRideVisible = ["all", "route", "metrics"].includes(access);

    async function listField(route: string, fieldName: string) {
      return (await callRoute(route)).body.items.map((item: Record<string, unknown>) => item[fieldName]);
    }

    test.each(Object.entries(STATUS_TABLE))("status of %s", async (route, statuses) => {
      expect((await callRoute(route)).status).toBe(statuses[access]);
    });

    test("profile details", async () => {
      const { body } = await callRoute("GET /profiles/:owner");

      expect(body.profileDetails !== null).toBe(isRideVisible);
    });

    test("trimmed route", async () => {
      const polylines = await collectFieldValues(scenario, "trimmedPolyline");

      expect(polylines).toEqual(["all", "route"].includes(access) ? [ride.trimmedPolyline] : []);
    });

    test("title", async () => {
      expect(await collectFieldValues(scenario, "title")).toEqual(isRideVisible ? [TITLE] : []);
    });

    test("highlights", async () => {
      expect((await collectFieldValues(scenario, "highlights")).length > 0).toBe(isRideVisible);
    });

    test("access check", async () => {
      const { body } = await callRoute("POST /access-checks", { profileIds: [owner.id], rideIds: [ride.id] });

      expect(body).toEqual({
        refusedProfileIds: isRideVisible ? [] : [owner.id],
        refusedRideIds: isRideVisible ? [] : [ride.id],
        hiddenRouteRideIds: access === "metrics" ? [ride.id] : [],
      });
    });

    test("the profile link's page equals that of an unknown handle", async () => {
      const page = await callRoute(`GET /link/rider?handle=${owner.handle}`);
      const unknownPage = await callRoute("GET /link/rider?handle=unknown");

      expect(page.status).toBe(200);
      expect(page.body.replaceAll(owner.handle, "unknown")).toBe(unknownPage.body);
    });

    describe("once the ride is hidden", () => {
      beforeAll(async () => {
        await sendRequest(owner, `PATCH /rides/${ride.id}`, { isHiddenFromOthers: true });
        return () => sendRequest(owner, `PATCH /rides/${ride.id}`, { isHiddenFromOthers: false });
      });

      test("only the owner receives its id", async () => {
        expect((await collectFieldValues(scenario, "id")).includes(ride.id)).toBe(access === "all");
      });

      test("only the owner receives its title", async () => {
        expect(await collectFieldValues(scenario, "title")).toEqual(access === "all" ? [TITLE] : []);
      });

      test("it takes no volt", async () => {
        expect((await callRoute("POST /rides/:ride/volt")).status).toBe(access === "all" ? 403 : 404);
      });
    });

    test("feed", async () => {
      expect(await listField("GET /feed", "id")).toEqual(isInFeed ? [ride.id] : []);
    });

    test("own ride list", async () => {
      expect(await listField("GET /rides", "id")).toEqual([scenario.viewerRide.id]);
    });

    test("search, which also resolves the profile link", async () => {
      expect(await listField(`GET /profiles?handle=${owner.handle}`, "id")).toEqual(
        access === "unlisted" ? [] : [owner.id],
      );
    });

    test("leaderboard", async () => {
      const profileIds = await listField(
        "GET /leaderboards?period=season&scope=world&limit=100",
        "profileId",
      );

      expect(profileIds.includes(owner.id)).toBe(access !== "unlisted");
    });
  },
);

describe("an accepted follower", async () => {
  const scenario = await createScenario("followers", "follower");

  test("R21: receives no route coordinate within 200 m of the start or the end", async () => {
    const { points } = scenario.recording;
    const ends = [...points.slice(0, 1), ...points.slice(-1)];

    const coordinates = (await collectFieldValues(scenario, "trimmedPolyline")).flatMap(decodePolyline);

    const distancesM = coordinates.flatMap((coordinate) =>
      ends.map((end) => computeDistanceM(coordinate, end)),
    );
    // A polyline rounds each coordinate to about 1 m.
    expect(Math.abs(Math.min(...distancesM) - 200)).toBeLessThan(1.5);
  });

  test.each(["lat", "lon", "points", "cellIds"])("R21: receives no %s field", async (fieldName) => {
    expect(await collectFieldValues(scenario, fieldName)).toEqual([]);
  });

  test.each(["email", "isPro", "proUntil", "nfcTagId"])("receives no %s field", async (fieldName) => {
    expect(await collectFieldValues(scenario, fieldName)).toEqual([]);
  });

  test("R21: receives only an error for an upload under the ride's id", async () => {
    const { id, startedAt, endedAt } = scenario.ride;

    const { body } = await scenario.callRoute("POST /rides", {
      id,
      startedAt,
      endedAt,
      scooterId: scenario.viewer.scooterId,
      pointCount: 0,
    });

    expect(body).toEqual({ error: { code: "ride_conflict", message: expect.any(String) } });
  });
});

describe("a follower whom the owner never accepted", () => {
  test("sees the route once the owner follows back", async () => {
    const { owner, viewer, ride, callRoute } = await createScenario("public", "pending");

    await sendRequest(owner, `PUT /follows/${viewer.id}`);

    expect((await callRoute("GET /rides/:ride")).body.trimmedPolyline).toBe(ride.trimmedPolyline);
  });

  test("sees metrics and no route once the profile turns public", async () => {
    const { owner, callRoute } = await createScenario("followers", "pending");

    await sendRequest(owner, "PATCH /profile", { visibility: "public" });

    expect((await callRoute("GET /rides/:ride")).body).toMatchObject({
      trimmedPolyline: null,
      isRouteHidden: true,
    });
  });

  test("sees no ride once a public profile changes to followers", async () => {
    const scenario = await createScenario("public", "pending");

    await sendRequest(scenario.owner, "PATCH /profile", { visibility: "followers" });

    expect(await collectFieldValues(scenario, "id")).not.toContain(scenario.ride.id);
  });
});
