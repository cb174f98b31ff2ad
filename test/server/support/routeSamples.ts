const TIMESTAMP = "2026-06-01T08:00:00.000Z";
const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
const PAGE = { cursor: "", limit: 20 };
const PROFILE = { handle: "robin", cityId: 2950159, units: "km" };
const SCOOTER = { modelId: UNKNOWN_ID, nickname: "Commuter", odometerStartKm: 0 };
const MAINTENANCE_ITEM = { name: "Bearings", intervalKm: 500, intervalDays: 30 };
const RIDE_FIELDS = {
  excludedRanges: [{ startedAt: TIMESTAMP, endedAt: TIMESTAMP, reason: "manual" }],
  title: "To work",
  isHiddenFromOthers: false,
};
export const SERVICE_ENTRY = {
  date: "2026-06-01",
  kind: "brakes",
  note: "",
  costCents: 100,
  currency: "EUR",
};

interface RouteSample {
  body?: object;
  query?: object;
  /** What the path's :id names, where another rider's id must answer 404. */
  resource?: "ride" | "scooter" | "maintenanceItem" | "serviceEntry";
  isPublic?: boolean;
}

/** Every route of the API, with input that passes its schema. */
export const ROUTE_SAMPLES: Record<string, RouteSample> = {
  "GET /health": { isPublic: true },
  "GET /link/sign-in": { isPublic: true, query: { token: "abc" } },
  "GET /link/rider": { isPublic: true, query: { handle: "robin" } },
  "GET /link/start": { isPublic: true, query: { scooter: UNKNOWN_ID } },
  "GET /.well-known/apple-app-site-association": { isPublic: true },
  "GET /.well-known/assetlinks.json": { isPublic: true },
  "GET /operator": { isPublic: true },
  "GET /privacy": { isPublic: true, query: { language: "de" } },
  "GET /terms": { isPublic: true, query: { language: "de" } },
  "GET /delete-account": { isPublic: true, query: { language: "de" } },
  "POST /auth/email-link": { isPublic: true, body: { email: "robin@example.com", language: "en" } },
  "POST /auth/link-account": { isPublic: true, body: { token: "abc" } },
  "POST /auth/verify": { isPublic: true, body: { email: "robin@example.com", code: "123456" } },
  "POST /auth/password": { isPublic: true, body: { email: "robin@example.com", password: "password" } },
  "POST /auth/sign-out": {},
  "PUT /account/password": { body: { password: "new password", currentPassword: "password" } },
  "DELETE /account": {},
  "GET /cities": { query: { query: "berlin", limit: 5 } },
  "GET /handle-availability": { query: { handle: "robin" } },
  "GET /profile": {},
  "POST /profile": { body: PROFILE },
  "PATCH /profile": { body: { ...PROFILE, visibility: "public" } },
  "GET /entitlement": {},
  "POST /entitlement": { body: { receipt: "receipt" } },

  "POST /rides": {
    body: {
      id: UNKNOWN_ID,
      scooterId: UNKNOWN_ID,
      startedAt: TIMESTAMP,
      endedAt: TIMESTAMP,
      pointCount: 1,
      manualPauses: [],
      ...RIDE_FIELDS,
    },
  },
  "POST /rides/:id/points": { resource: "ride", body: { startIndex: 0, points: [] } },
  "GET /rides": { query: PAGE },
  "GET /rides/:id": { resource: "ride" },
  "PATCH /rides/:id": { resource: "ride", body: { ...RIDE_FIELDS, scooterId: UNKNOWN_ID } },
  "GET /rides/:id/points": { resource: "ride" },
  "GET /rides/:id/gpx": { resource: "ride" },
  "DELETE /rides/:id": { resource: "ride" },
  "POST /rides/:id/volt": { resource: "ride" },
  "DELETE /rides/:id/volt": { resource: "ride" },
  "GET /rides/:id/volts": { resource: "ride", query: PAGE },
  "GET /rides/:id/rank": { resource: "ride" },
  "GET /feed": { query: PAGE },

  "GET /profiles": { query: { ...PAGE, handle: "rob" } },
  "GET /suggested-riders": {},
  "GET /profiles/:id": {},
  "GET /profiles/:id/rides": { query: PAGE },
  "GET /profiles/:id/badges": {},
  "POST /profiles/:id/reports": { body: { reason: "spam", note: "" } },
  "GET /follows": { query: { ...PAGE, state: "accepted" } },
  "PUT /follows/:id": {},
  "DELETE /follows/:id": {},
  "GET /followers": { query: { ...PAGE, state: "accepted" } },
  "PUT /followers/:id": { body: { shouldShareRides: true } },
  "DELETE /followers/:id": {},
  "DELETE /follow-requests/:id": {},
  "POST /access-checks": { body: { profileIds: [UNKNOWN_ID], rideIds: [UNKNOWN_ID] } },
  "GET /blocks": { query: PAGE },
  "PUT /blocks/:id": {},
  "DELETE /blocks/:id": {},
  "GET /activity": { query: { ...PAGE, kinds: "volts" } },
  "GET /activity/unread": { query: { kinds: "volts" } },
  "PUT /activity/read": { body: { readUntil: TIMESTAMP } },
  "GET /achievements": {},
  "PUT /achievements/celebrated": { body: { celebratedUntil: TIMESTAMP } },

  "GET /leaderboards": { query: { ...PAGE, period: "week", scope: "city", metric: "distance" } },
  "GET /seasons/current": {},
  "GET /seasons/recap": {},
  "GET /territory": {},
  "GET /territory/heat-map": { query: { lat: 52.5, lon: 13.4, radiusM: 1000 } },

  "GET /scooter-models": {},
  "GET /scooters": {},
  "POST /scooters": { body: SCOOTER },
  "PATCH /scooters/:id": {
    resource: "scooter",
    body: { ...SCOOTER, warrantyEnd: "2027-01-01", nfcTagId: "04AB" },
  },
  "DELETE /scooters/:id": { resource: "scooter" },
  "GET /scooters/:id/discount-codes": { resource: "scooter" },
  "GET /scooters/:id/maintenance": { resource: "scooter" },
  "POST /scooters/:id/maintenance": { resource: "scooter", body: MAINTENANCE_ITEM },
  "PUT /maintenance-items/:id": { resource: "maintenanceItem", body: MAINTENANCE_ITEM },
  "PATCH /maintenance-items/:id": { resource: "maintenanceItem", body: MAINTENANCE_ITEM },
  "POST /maintenance-items/:id/done": { resource: "maintenanceItem" },
  "DELETE /maintenance-items/:id": { resource: "maintenanceItem" },
  "GET /scooters/:id/service-entries": { resource: "scooter", query: PAGE },
  "POST /scooters/:id/service-entries": { resource: "scooter", body: SERVICE_ENTRY },
  "PUT /service-entries/:id": { resource: "serviceEntry", body: SERVICE_ENTRY },
  "PATCH /service-entries/:id": { resource: "serviceEntry", body: SERVICE_ENTRY },
  "DELETE /service-entries/:id": { resource: "serviceEntry" },
};
