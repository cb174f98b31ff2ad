import { CITY_IDS } from "@kickwatt/dev/demo/demoAccounts";
import { describe, expect, test } from "vitest";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const rider = await server.createRider();

async function searchCities(query) {
  return (await server.sendRequest(rider, `GET /cities?query=${encodeURIComponent(query)}`)).body.items;
}

test.each([
  ["München", "Munich", "DE"],
  ["Munich", "Munich", "DE"],
  [" munchen ", "Munich", "DE"],
  ["MUENCHEN", "Munich", "DE"],
  ["sao paulo", "São Paulo", "BR"],
  ["Paris, France", "Paris", "FR"],
  ["new york", "New York City", "US"],
  ["wien", "Vienna", "AT"],
  ["roma", "Rome", "IT"],
  ["Москва", "Moscow", "RU"],
])("finds %j first as %s", async (query, name, countryCode) => {
  expect((await searchCities(query))[0]).toMatchObject({ name, countryCode });
});

test.each([
  ["Austin TX", "Austin", "Texas"],
  ["austin, mn", "Austin", "Minnesota"],
  ["Austin, TX 78701, USA", "Austin", "Texas"],
  ["Paris France", "Paris", "Île-de-France"],
  ["Paris Frankreich", "Paris", "Île-de-France"],
  ["Paris, US", "Paris", "Texas"],
  ["Paris Tex", "Paris", "Texas"],
  ["Springfield Oregon", "Springfield", "Oregon"],
  ["Springfield, Tennessee", "Springfield", "Tennessee"],
  ["London ON", "London", "Ontario"],
  ["London UK", "London", "England"],
  ["Friedberg Bayern", "Friedberg", "Bavaria"],
  ["Friedberg (Hessen)", "Friedberg", "Hesse"],
  ["Ft Worth", "Fort Worth", "Texas"],
  ["Ft. Lauderdale, FL", "Fort Lauderdale", "Florida"],
  ["Port St Lucie", "Port Saint Lucie", "Florida"],
  ["Saint Petersburg Florida", "St. Petersburg", "Florida"],
  ["NYC", "New York City", "New York"],
  ["New York, NY", "New York City", "New York"],
  ["LA", "Los Angeles", "California"],
  ["10115 Berlin", "Berlin", "State of Berlin"],
  ["Leipzig Plagwitz", "Leipzig", "Saxony"],
])("finds %j first as %s, %s", async (query, name, region) => {
  expect((await searchCities(query))[0]).toMatchObject({ name, region });
});

test("lists no city outside the typed region", async () => {
  expect(await searchCities("Springfield, Tennessee")).toHaveLength(1);
});

test("finds nothing when the typed region has no such city", async () => {
  expect(await searchCities("Paris, Idaho")).toEqual([]);
});

describe("a reserved handle", () => {
  async function createRiderWithHandle(handle) {
    const holder = await server.createRider();
    await server.queryRows("UPDATE profiles SET handle = $2 WHERE id = $1", [holder.id, handle]);
    return holder;
  }

  test.each(["admin", "@Support", "kickwatt", "admin_1", "kick_watt_team"])(
    "%s cannot be taken",
    async (handle) => {
      expect((await server.sendRequest(rider, "PATCH /profile", { handle })).body.error.code).toBe(
        "handle_taken",
      );
    },
  );

  test.each([
    ["admin", false],
    ["badminton", true],
  ])("%s has isAvailable %s", async (handle, isAvailable) => {
    expect((await server.sendRequest(rider, `GET /handle-availability?handle=${handle}`)).body).toEqual({
      isAvailable,
    });
  });

  test("can be sent again by the rider who already has it", async () => {
    const holder = await createRiderWithHandle("moderator");

    const response = await server.sendRequest(holder, "PATCH /profile", { handle: "moderator", units: "mi" });

    expect(response.body).toMatchObject({ handle: "moderator", units: "mi" });
  });
});

test("treats a SQL wildcard in a city query as text", async () => {
  expect(await searchCities("%")).toEqual([]);
});

test("changes the city, country and time zone together", async () => {
  const response = await server.sendRequest(rider, "PATCH /profile", { cityId: CITY_IDS.paris });

  expect(response.body).toMatchObject({
    handle: rider.handle,
    city: "Paris",
    countryCode: "FR",
    timeZone: "Europe/Paris",
  });
});

test("names cityId when the city is unknown", async () => {
  expect((await server.sendRequest(rider, "PATCH /profile", { cityId: 1 })).body.error.message).toBe(
    "cityId: unknown city 1",
  );
});

test("seeds only time zones that PostgreSQL knows", async () => {
  expect(
    await server.queryRows("SELECT time_zone FROM cities EXCEPT SELECT name FROM pg_timezone_names"),
  ).toEqual([]);
});

test("seeds seasons without a gap from last year to five years ahead", async () => {
  const year = new Date().getUTCFullYear();

  const rows = await server.queryRows(
    "SELECT range_agg(tstzrange(starts_at, ends_at)) @> tstzrange($1, $2) AS covered FROM seasons",
    [`${year - 1}-01-01`, `${year + 6}-01-01`],
  );

  expect(rows).toEqual([{ covered: true }]);
});
