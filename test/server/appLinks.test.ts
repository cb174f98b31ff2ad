import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer({
  variables: { APPLE_APP_ID: "TEAM123456.app.kickwatt", ANDROID_CERT_FINGERPRINTS: "aa:bb, CC:DD" },
});

test("serves a start page that opens the app with the scooter", async () => {
  const scooterId = randomUUID();

  expect((await server.sendRequest(null, `GET /link/start?scooter=${scooterId}`)).body).toContain(
    `href="kickwatt://link/start?scooter=${scooterId}"`,
  );
});

test("refuses a start link whose scooter is not an id", async () => {
  expect((await server.sendRequest(null, "GET /link/start?scooter=<b>")).status).toBe(400);
});

test("serves Apple's association file from APPLE_APP_ID", async () => {
  expect((await server.sendRequest(null, "GET /.well-known/apple-app-site-association")).body).toEqual({
    applinks: { details: [{ appIDs: ["TEAM123456.app.kickwatt"], components: [{ "/": "/link/*" }] }] },
  });
});

test("serves Android's association file from ANDROID_CERT_FINGERPRINTS", async () => {
  expect((await server.sendRequest(null, "GET /.well-known/assetlinks.json")).body[0].target).toEqual({
    namespace: "android_app",
    package_name: "app.kickwatt",
    sha256_cert_fingerprints: ["AA:BB", "CC:DD"],
  });
});
