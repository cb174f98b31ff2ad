import { describe, expect, test } from "vitest";
import { ROUTE_SAMPLES } from "./support/routeSamples";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const rider = await server.createRider();

const CURSOR_ROUTES = ["GET /rides", "GET /feed", "GET /follows", "GET /followers", "GET /blocks"];
const BODY_FIELDS = [
  ["POST /rides", "startedAt"],
  ["POST /rides", "endedAt"],
  ["PUT /activity/read", "readUntil"],
  ["PUT /achievements/celebrated", "celebratedUntil"],
];

function sendCursor(route: string, time: string) {
  const cursor = Buffer.from(JSON.stringify({ time, id: rider.id })).toString("base64url");
  return server.sendRequest(
    rider,
    `${route}?${new URLSearchParams({ ...ROUTE_SAMPLES[route].query, cursor })}`,
  );
}

describe.each([
  ["the offset +23:59", "2026-06-01T08:00:00+23:59"],
  ["the offset -16:00", "2026-06-01T08:00:00-16:00"],
  ["200 fractional digits", `2026-06-01T08:00:00.${"0".repeat(200)}Z`],
  ["the UTC year 10000", "9999-12-31T23:59:59-12:00"],
])("a timestamp with %s", (_name, timestamp) => {
  test.each(CURSOR_ROUTES)("is refused in the cursor of %s", async (route) => {
    expect((await sendCursor(route, timestamp)).body.error.message).toMatch(/^cursor: /);
  });

  test.each(BODY_FIELDS)("is refused by %s in %s", async (route, field) => {
    const response = await server.sendRequest(rider, route, {
      ...ROUTE_SAMPLES[route].body,
      [field]: timestamp,
    });

    expect(response.body.error.message).toContain(`${field}: must`);
  });
});

test.each(CURSOR_ROUTES)("%s accepts a cursor with the offset +15:59", async (route) => {
  expect((await sendCursor(route, "2026-06-01T08:00:00.123456789+15:59")).status).toBe(200);
});
