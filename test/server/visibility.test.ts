import { computeDistanceM } from "@kickwatt/core/geo/coordinates";
import { decodePolyline } from "@kickwatt/core/geo/paths";
import type { Visibility } from "@kickwatt/core/schemas/profile";
import { describe, expect, test } from "vitest";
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
  ["private", "blocked", "unlisted", false],
  ["private", "blocker", "unlisted", false],
  ["followers", "owner", "all", false],
  ["followers", "follower", "route", true],
  ["followers", "pending", "handle", false],
  ["followers", "stranger", "handle", false],
  ["followers", "blocked", "unlisted", false],
  ["followers", "blocker", "unlisted", false],
  ["public", "owner", "all", false],
  ["public", "follower", "route", true],
  ["public", "pending", "metrics", true],
  ["public", "stranger", "metrics", false],
  ["public", "blocked", "unlisted", false],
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
  "GET /rides/:ride/gpx": { all: 200, route: 404, metrics: 404, handle: 404, unlisted: 404 },
};
const LIST_ROUTES = ["GET /feed", "GET /rides", "GET /activity"];

/** Both riders are Pro, so that no refusal comes from the paywall. */
async function createScenario(visibility: Visibility, viewerKind: ViewerKind) {
  const owner = await createRider({ visibility, isPro: true });
  const viewer = viewerKind === "owner" ? owner : await createRider({ visibility: "public", isPro: true });
  const recording = createSteadyRecording({ distanceM: 2000, speedKmh: 36 });
  const ride = await server.uploadRide(owner, recording);

  if (["follower", "blocked", "blocker"].includes(viewerKind)) await createFollow(server, viewer, owner);
  if (viewerKind === "pending") await sendRequest(viewer, `PUT /follows/${owner.id}`);
  if (viewerKind === "blocked") await sendRequest(owner, `PUT /blocks/${viewer.id}`);
  if (viewerKind === "blocker") await sendRequest(viewer, `PUT /blocks/${owner.id}`);

  const callRoute = (route: string, body?: unknown) =>
    sendRequest(viewer, route.replace(":owner", owner.id).replace(":ride", ride.id), body);
  return { owner, viewer, recording, ride, callRoute };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Returns every value of fieldName, at any depth, in the responses of all routes that can hold a ride. */
async function collectFieldValues({ callRoute }: Scenario, fieldName: string) {
  const values = new Set<string>();
  for (const route of [...Object.keys(STATUS_TABLE), ...LIST_ROUTES]) {
    JSON.stringify((await callRoute(route)).body, (key, value) => {
      if (key === fieldName && value !== null) values.add(value);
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

    async function listField(route: string, fieldName: string) {
      return (await callRoute(route)).body.items.map((item: Record<string, unknown>) => item[fieldName]);
    }

    test.each(Object.entries(STATUS_TABLE))("status of %s", async (route, statuses) => {
      expect((await callRoute(route)).status).toBe(statuses[access]);
    });

    test("profile details", async () => {
      const { body } = await callRoute("GET /profiles/:owner");

      expect(body.profileDetails !== null).toBe(["all", "route", "metrics"].includes(access));
    });

    test("trimmed route", async () => {
      const polylines = await collectFieldValues(scenario, "trimmedPolyline");

      expect(polylines).toEqual(["all", "route"].includes(access) ? [ride.trimmedPolyline] : []);
    });

    test("feed", async () => {
      expect(await listField("GET /feed", "id")).toEqual(isInFeed ? [ride.id] : []);
    });

    test("own ride list", async () => {
      expect(await listField("GET /rides", "id")).toEqual(access === "all" ? [ride.id] : []);
    });

    test("search", async () => {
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

  test.each([
    ["followers", "public"],
    ["public", "followers"],
  ] as const)("sees metrics and no route after a change from %s to %s", async (from, to) => {
    const { owner, callRoute } = await createScenario(from, "pending");

    await sendRequest(owner, "PATCH /profile", { visibility: to });

    expect((await callRoute("GET /rides/:ride")).body).toMatchObject({
      trimmedPolyline: null,
      isRouteHidden: true,
    });
  });
});
