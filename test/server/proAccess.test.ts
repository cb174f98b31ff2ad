import { randomUUID } from "node:crypto";
import { PRO_FEATURES } from "@kickwatt/core/entitlement/proFeatures";
import { CITY_IDS, createDemoSession, getModelId } from "@kickwatt/dev/demo/demoAccounts";
import { encodeFakeReceipt } from "@kickwatt/dev/fakes/fakeReceipt";
import { createApi } from "@kickwatt/server/composition/createApi";
import { describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { createUniqueName, startTestServer } from "./support/startTestServer";

// Without overrides, these are the production dependencies.
const server = await startTestServer();

describe("the production server", () => {
  const purchase = {
    subscriptionId: randomUUID(),
    productId: "pro.annual",
    state: "active",
    expiresAt: "2099-01-01T00:00:00.000Z",
    issuedAt: new Date().toISOString(),
  } as const;
  const receipt = encodeFakeReceipt(purchase);
  const proFields = {
    ...purchase,
    receipt,
    entitlement: purchase,
    isPro: true,
    proUntil: purchase.expiresAt,
  };

  /** Returns every route under router, like "GET /rides/:id". */
  function listRoutes(router): string[] {
    return router.stack.flatMap(({ route, handle }) => {
      if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
      return handle.stack ? listRoutes(handle) : [];
    });
  }

  test("refuses a receipt that the dev server accepts", async () => {
    const response = await server.sendRequest(await server.createRider(), "POST /entitlement", { receipt });

    expect(response).toMatchObject({ status: 400, body: { error: { code: "invalid_receipt" } } });
  });

  test("ignores Pro fields in a new profile", async () => {
    const session = await createDemoSession(server.dependencies, null);
    const profileFields = { handle: createUniqueName("rider"), cityId: CITY_IDS.berlin, units: "km" };

    const response = await server.sendRequest(session, "POST /profile", { ...profileFields, ...proFields });

    expect(response).toMatchObject({ status: 201, body: { isPro: false, proUntil: null } });
  });

  test("stores no entitlement for Pro fields sent to any of its routes", async () => {
    const routes = listRoutes(createApi(server.dependencies).router);
    expect(routes).toEqual(expect.arrayContaining(["POST /entitlement", "PATCH /profile"]));
    const query = new URLSearchParams({ receipt, isPro: "true" });

    for (const route of routes) {
      const rider = await server.createRider();
      const body = route.startsWith("GET") ? undefined : { ...proFields, profileId: rider.id };
      const id = route.includes("/scooters/") ? rider.scooterId : rider.id;
      await server.sendRequest(rider, `${route.replace(":id", id)}?${query}`, body);
    }

    expect(await server.queryRows("SELECT * FROM entitlements")).toEqual([]);
  });
});

describe("a free rider", async () => {
  const rider = await server.createRider();
  const ride = await server.uploadRide(rider, createSteadyRecording());
  const modelId = await getModelId(server.dependencies, "Segway-Ninebot Max G2");

  /** longHistory filters lists and refuses nothing. The others send no request of their own. */
  const FEATURES_WITHOUT_ROUTE = [
    "longHistory",
    "analytics",
    "documents",
    "highContrastTheme",
    "customRideScreen",
  ];
  const REQUESTS_BY_FEATURE = {
    multipleScooters: ["POST /scooters", { modelId, nickname: "Second", odometerStartKm: 0 }],
    gpxExport: [`GET /rides/${ride.id}/gpx`],
    extendedLeaderboards: ["GET /leaderboards?scope=country"],
    heatMap: ["GET /territory/heat-map?lat=52.5&lon=13.4&radiusM=1000"],
    customMaintenance: [
      `POST /scooters/${rider.scooterId}/maintenance`,
      { name: "Lights", intervalDays: 30 },
    ],
    costTracking: [
      `POST /scooters/${rider.scooterId}/service-entries`,
      { date: "2026-06-17", kind: "Tyres", costCents: 4500, currency: "EUR" },
    ],
  };

  test.each(PRO_FEATURES.filter((feature) => !FEATURES_WITHOUT_ROUTE.includes(feature)))(
    "gets pro_required for %s",
    async (feature) => {
      const [route, body] = REQUESTS_BY_FEATURE[feature];

      const response = await server.sendRequest(rider, route, body);

      expect(response).toMatchObject({
        status: 403,
        body: { error: { code: "pro_required", message: expect.stringContaining(feature) } },
      });
    },
  );
});
