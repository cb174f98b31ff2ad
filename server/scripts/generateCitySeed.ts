import { readFileSync, writeFileSync } from "node:fs";
import { createSearchKey } from "@kickwatt/core/text/searchText";
import { z } from "zod";
import { CITY_SEED_PATH } from "../src/db/seedCities";

const MIN_POPULATION = 15_000;
/** City districts, and historical, abandoned and destroyed places. */
const EXCLUDED_FEATURE_CODES = ["PPLX", "PPLH", "PPLQ", "PPLW"];
const AIRPORT_CODE = /^[A-Z]{3}$/;
/** About 1 km. */
const COORDINATE_DECIMAL_COUNT = 2;
/** Indexes into a row of a GeoNames dump. */
const COLUMNS = {
  id: 0,
  name: 1,
  asciiName: 2,
  alternateNames: 3,
  lat: 4,
  lon: 5,
  featureCode: 7,
  countryCode: 8,
  admin1Code: 10,
  population: 14,
  timeZone: 17,
};

const [citiesPath, regionsPath] = process.argv.slice(2);
if (!citiesPath || !regionsPath) {
  throw new Error("Usage: tsx server/scripts/generateCitySeed.ts cities500.txt admin1.json");
}

const regions = z
  .array(z.object({ code: z.string(), name: z.string() }))
  .parse(JSON.parse(readFileSync(regionsPath, "utf8")));
const regionNames = new Map(regions.map(({ code, name }) => [code, name]));

const seedLines = readFileSync(citiesPath, "utf8")
  .split(/\r?\n/)
  .flatMap((line) => {
    const fields = line.split("\t");
    const getField = (column: keyof typeof COLUMNS) => fields[COLUMNS[column]] ?? "";
    if (
      Number(getField("population")) < MIN_POPULATION ||
      EXCLUDED_FEATURE_CODES.includes(getField("featureCode"))
    ) {
      return [];
    }

    const alternateNames = getField("alternateNames")
      .split(",")
      .filter((name) => !AIRPORT_CODE.test(name));
    const names = [getField("name"), getField("asciiName"), ...alternateNames];
    const searchKeys = [...new Set(names.map(createSearchKey))].filter((key) => key !== "");
    const region = regionNames.get(`${getField("countryCode")}.${getField("admin1Code")}`) ?? "";
    const row = [
      getField("id"),
      getField("name"),
      region,
      getField("countryCode"),
      getField("timeZone"),
      getField("population"),
      Number(getField("lat")).toFixed(COORDINATE_DECIMAL_COUNT),
      Number(getField("lon")).toFixed(COORDINATE_DECIMAL_COUNT),
      searchKeys.join(" "),
    ];
    return [row.join("\t")];
  });

const header = [
  "id",
  "name",
  "region",
  "country_code",
  "time_zone",
  "population",
  "lat",
  "lon",
  "search_keys",
].join("\t");
writeFileSync(CITY_SEED_PATH, `${[header, ...seedLines].join("\n")}\n`);
console.log(`Wrote ${seedLines.length} cities to ${CITY_SEED_PATH}`);
