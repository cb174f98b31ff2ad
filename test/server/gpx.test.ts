import { createRecording, createStraightTrack, TRACK_START_MS } from "@kickwatt/core/testing/syntheticTrack";
import { expect, test } from "vitest";
import { parseGpx } from "../support/parseGpx";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();

const STEADY_LEG = { seconds: 100, speedKmh: 18 };
const POINTS = createStraightTrack([STEADY_LEG]);

async function requestGpx(recording = createRecording(POINTS), riderOptions = {}) {
  const rider = await server.createRider({ isPro: true, ...riderOptions });
  const ride = await server.uploadRide(rider, recording);
  return server.sendRequest(rider, `GET /rides/${ride.id}/gpx`);
}

test("sends the file as a GPX attachment", async () => {
  const { headers } = await requestGpx();

  expect(Object.fromEntries(headers)).toMatchObject({
    "content-type": "application/gpx+xml; charset=utf-8",
    "content-disposition": expect.stringMatching(/^attachment; filename="?kickwatt-2026-06-01T0800Z\.gpx"?$/),
  });
});

test("declares GPX 1.1", async () => {
  const { rootElement } = parseGpx((await requestGpx()).body);

  expect([rootElement.namespaceURI, rootElement.getAttribute("version")]).toEqual([
    "http://www.topografix.com/GPX/1/1",
    "1.1",
  ]);
});

test("writes a point's position, elevation and time", async () => {
  const { track } = parseGpx((await requestGpx()).body);

  expect(track.geometry.coordinates[0]).toEqual([13.405, 52.52, 40]);
  expect(track.properties.coordinateProperties.times[0]).toBe("2026-06-01T08:00:00.000Z");
});

test("keeps the points of a stop and leaves inaccurate ones out", async () => {
  const points = createStraightTrack([
    STEADY_LEG,
    { seconds: 20, speedKmh: 0 },
    { seconds: 10, speedKmh: 18, overrides: { accuracyM: 45 } },
  ]);

  const { body } = await requestGpx(createRecording(points));

  expect(parseGpx(body).trackPointCount).toBe(121);
});

test("omits the elevation of a point without altitude", async () => {
  const { body } = await requestGpx(createRecording(POINTS.map((point) => ({ ...point, alt: null }))));

  expect(body).not.toContain("<ele");
});

test("starts a new segment after a manual pause", async () => {
  const pause = { startedAtMs: TRACK_START_MS + 30_000, endedAtMs: TRACK_START_MS + 60_000 };

  const { body } = await requestGpx(createRecording(POINTS, [pause]));

  expect(parseGpx(body).track.geometry.coordinates.map((segment) => segment.length)).toEqual([31, 41]);
});

test.each([
  [1e-7, "0.0000001"],
  [180, "-180.0000000"],
])("writes longitude %d as %s", async (lon, expectedText) => {
  const { body } = await requestGpx(createRecording(POINTS.map((point) => ({ ...point, lon }))));

  expect(body).toContain(`lon="${expectedText}"`);
});

test.each([
  ["A&B <3", "A&B <3"],
  ["Blitz\u0007 🛴", "Blitz 🛴"],
  ["", "Kickwatt"],
])("names the track of scooter %j %j", async (nickname, expectedName) => {
  const { body } = await requestGpx(undefined, { nickname });

  expect(parseGpx(body).track.properties.name).toBe(expectedName);
});

test("returns 403 pro_required to a free rider", async () => {
  expect(await requestGpx(undefined, { isPro: false })).toMatchObject({
    status: 403,
    body: { error: { code: "pro_required" } },
  });
});

test("returns 404 for another rider's public ride", async () => {
  const ride = await server.uploadRide(
    await server.createRider({ visibility: "public" }),
    createRecording(POINTS),
  );

  const response = await server.sendRequest(
    await server.createRider({ isPro: true }),
    `GET /rides/${ride.id}/gpx`,
  );

  expect(response.status).toBe(404);
});
