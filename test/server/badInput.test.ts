import { createApi } from "@kickwatt/server/composition/createApi";
import { beforeEach, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { ROUTE_SAMPLES, SERVICE_ENTRY } from "./support/routeSamples";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();

/** A private Pro rider with one resource of each kind. */
const owner = await server.createRider({ isPro: true });
const scooterPath = `/scooters/${owner.scooterId}`;
const resourceIds = {
  scooter: owner.scooterId,
  ride: (await server.uploadRide(owner, createSteadyRecording())).id,
  maintenanceItem: (await server.sendRequest(owner, `GET ${scooterPath}/maintenance`)).body.items[0].id,
  serviceEntry: (await server.sendRequest(owner, `POST ${scooterPath}/service-entries`, SERVICE_ENTRY)).body
    .id,
};
const stranger = await server.createRider({ isPro: true });

const samples = Object.entries(ROUTE_SAMPLES).map(([route, sample]) => ({ route, ...sample }));
const bodyFields = samples.flatMap((sample) =>
  Object.keys(sample.body ?? {}).map((field) => ({ ...sample, field })),
);
const queryFields = samples.flatMap((sample) =>
  Object.keys(sample.query ?? {}).map((field) => ({ ...sample, field })),
);

/** These fields are hashed or handed to the verifier, so any character is valid in them. */
const OPAQUE_FIELDS = ["password", "currentPassword", "receipt"];
const EXTREME_VALUES = [
  null,
  "",
  "\ud800",
  0,
  -1,
  0.5,
  2 ** 31,
  "0000-01-01",
  "2026-06-01T08:00:00+23:59",
  "9999-12-31T23:59:59-23:59",
];

function sendSample(
  { route, resource, query, body, id = resourceIds[resource] ?? owner.id },
  sender = owner,
) {
  return server.sendRequest(sender, `${route.replace(":id", id)}?${new URLSearchParams(query)}`, body);
}

function expectRefusal(response, field) {
  expect(response).toMatchObject({
    status: 400,
    body: { error: { code: "validation_failed", message: expect.stringContaining(field) } },
  });
}

beforeEach(() => server.queryRows("DELETE FROM rate_limits"));

test("the samples cover every route", () => {
  const routes = createApi(server.dependencies)
    .router.stack.filter((layer) => layer.route)
    .map(({ route }) => `${Object.keys(route.methods)[0].toUpperCase()} ${route.path}`);

  expect(Object.keys(ROUTE_SAMPLES).sort()).toEqual(routes.sort());
});

test.each(samples.filter(({ isPublic }) => !isPublic))("$route needs a session", async (sample) => {
  expect((await sendSample(sample, null)).status).toBe(401);
});

test.each(samples.filter(({ resource }) => resource))("$route refuses another rider's id", async (sample) => {
  expect(await sendSample(sample, stranger)).toMatchObject({
    status: 404,
    body: { error: { code: "not_found" } },
  });
});

test.each(samples.filter(({ route }) => route.includes(":id")))(
  "$route names a malformed id",
  async (sample) => {
    expectRefusal(await sendSample({ ...sample, id: "1%00" }), "id");
  },
);

test("names a path with invalid percent-encoding", async () => {
  expectRefusal(await server.sendRequest(owner, "GET /rides/%E0%A4%A"), "path");
});

test.each(samples.filter(({ body }) => body))("$route refuses malformed JSON", async ({ route }) => {
  const [method, path] = route.replace(":id", owner.id).split(" ");
  const headers = { "Content-Type": "application/json", Authorization: `Bearer ${owner.sessionToken}` };

  const response = await fetch(server.url + path, { method, headers, body: '{"handle":' });

  expectRefusal({ status: response.status, body: await response.json() }, "body");
});

test.each(samples.filter(({ body }) => body))("$route refuses a body over 1 MB", async (sample) => {
  expect((await sendSample({ ...sample, body: { note: "x".repeat(1024 * 1024) } })).status).toBe(413);
});

test.each(bodyFields)("$route names $field of the wrong type", async ({ field, ...sample }) => {
  expectRefusal(await sendSample({ ...sample, body: { ...sample.body, [field]: { nested: true } } }), field);
});

test.each(bodyFields)("$route names $field past its limit", async ({ field, ...sample }) => {
  const value = typeof sample.body[field] === "number" ? 1e15 : "x".repeat(200_000);

  expectRefusal(await sendSample({ ...sample, body: { ...sample.body, [field]: value } }), field);
});

test.each(bodyFields.filter(({ field }) => !OPAQUE_FIELDS.includes(field)))(
  "$route names $field with a NUL character",
  async ({ field, ...sample }) => {
    expectRefusal(await sendSample({ ...sample, body: { ...sample.body, [field]: "ab\0cd" } }), field);
  },
);

test.each(bodyFields)("$route answers no extreme $field with a 5xx", async ({ field, ...sample }) => {
  const responses = await Promise.all(
    EXTREME_VALUES.map((value) => sendSample({ ...sample, body: { ...sample.body, [field]: value } })),
  );

  expect(EXTREME_VALUES.filter((_value, index) => responses[index].status >= 500)).toEqual([]);
});

test.each(queryFields)(
  "$route names the query's $field with a NUL character",
  async ({ field, ...sample }) => {
    expectRefusal(await sendSample({ ...sample, query: { ...sample.query, [field]: "ab\0cd" } }), field);
  },
);

test.each(samples.filter(({ query }) => query?.limit))("$route names a limit of 101", async (sample) => {
  expectRefusal(await sendSample({ ...sample, query: { ...sample.query, limit: 101 } }), "limit");
});

test.each(queryFields.filter(({ field }) => field === "cursor"))(
  "$route names the cursor of another list",
  async (sample) => {
    const cursor = Buffer.from('{"offset":20}').toString("base64url");

    expectRefusal(await sendSample({ ...sample, query: { ...sample.query, cursor } }), "cursor");
  },
);
