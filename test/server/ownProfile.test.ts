import { CITY_IDS } from "@kickwatt/dev/demo/demoAccounts";
import { expect, test } from "vitest";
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
