/**
 * City search. A query is a name or the beginning of one, optionally followed by an area: a region, a country or both.
 * Nothing marks where the name ends, so every split is tried. For "Ft Worth TX" these are "ftworthtx" as a prefix,
 * "ftworth" or "fortworth" in the area "tx", and "ft" in the area "worthtx"; the second finds Fort Worth, Texas.
 * Matches of a whole area come first, then prefix matches, then matches of an area that is still being typed.
 */
import type { City, CitySearchQuery } from "@kickwatt/core/schemas/city";
import type { Page } from "@kickwatt/core/schemas/common";
import { listAreaKeys, listRegionKeys } from "../cities/areaKeys";
import { parseCityQuery, type CityQuerySplit } from "../cities/parseCityQuery";
import type { Dependencies } from "../composition/dependencies";
import type { Queryable } from "../db/database";
import { findCitiesByName, findCitiesByPrefix, listRegions } from "../repositories/city.repository";

/** A city whose whole name begins the query. areaKey is the rest of the query. */
interface NameMatch {
  city: City;
  areaKey: string;
}

async function findNameMatches(db: Queryable, splits: CityQuerySplit[]): Promise<NameMatch[]> {
  if (splits.length === 0) return [];
  const rows = await findCitiesByName(
    db,
    splits.flatMap(({ nameKeys }) => nameKeys),
  );
  return splits.flatMap(({ nameKeys, areaKey }) =>
    rows.filter(({ searchKey }) => nameKeys.includes(searchKey)).map(({ city }) => ({ city, areaKey })),
  );
}

/** Keeps "Berlin Mitte", whose last word is no region, and drops "Paris, Idaho", which is too small to be listed. */
async function filterByUnknownArea(db: Queryable, matches: NameMatch[]): Promise<City[]> {
  if (matches.length === 0) return [];
  const countryCodes = [...new Set(matches.map(({ city }) => city.countryCode))];
  const regionKeys = new Set((await listRegions(db, countryCodes)).flatMap(listRegionKeys));
  return matches.some(({ areaKey }) => regionKeys.has(areaKey)) ? [] : matches.map(({ city }) => city);
}

async function findCities(db: Queryable, { query, limit }: CitySearchQuery): Promise<City[]> {
  const [wholeQuery, ...splits] = parseCityQuery(query);
  if (!wholeQuery) return [];

  const nameMatches = await findNameMatches(db, splits);
  const filterByArea = (isMatch: (cityAreaKey: string, areaKey: string) => boolean) =>
    nameMatches
      .filter(({ city, areaKey }) => listAreaKeys(city).some((cityAreaKey) => isMatch(cityAreaKey, areaKey)))
      .map(({ city }) => city);

  const cities = [
    ...filterByArea((cityAreaKey, areaKey) => cityAreaKey === areaKey),
    ...(await findCitiesByPrefix(db, wholeQuery.nameKeys, limit)),
    ...filterByArea((cityAreaKey, areaKey) => cityAreaKey.startsWith(areaKey)),
  ];
  return cities.length > 0 ? cities : filterByUnknownArea(db, nameMatches);
}

/** Returns the best matches in one page. */
export async function searchCities({ pool }: Dependencies, search: CitySearchQuery): Promise<Page<City>> {
  const citiesById = new Map((await findCities(pool, search)).map((city) => [city.id, city]));
  return { items: [...citiesById.values()].slice(0, search.limit), nextCursor: null };
}
