import { LANGUAGES } from "@kickwatt/core/schemas/auth";
import type { City } from "@kickwatt/core/schemas/city";
import { createSearchKey } from "@kickwatt/core/text/searchText";
import regionAliases from "./regionAliases.json";

/** Postal abbreviations and German names, by country code and GeoNames region name. */
const REGION_ALIASES: Record<string, Record<string, string[]>> = regionAliases;
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ["UAE", "VAE"],
  CZ: ["Czech Republic"],
  GB: ["UK", "Great Britain", "Großbritannien"],
  NL: ["Holland"],
  TR: ["Turkey"],
  US: ["USA", "United States of America"],
};
const COUNTRY_NAMES = LANGUAGES.map((language) => new Intl.DisplayNames(language, { type: "region" }));

export function listRegionKeys({ region, countryCode }: Pick<City, "region" | "countryCode">): string[] {
  return [region, ...(REGION_ALIASES[countryCode]?.[region] ?? [])].map(createSearchKey);
}

function listCountryKeys(countryCode: string): string[] {
  const names = COUNTRY_NAMES.flatMap((displayNames) => displayNames.of(countryCode) ?? []);
  return [countryCode, ...names, ...(COUNTRY_ALIASES[countryCode] ?? [])].map(createSearchKey);
}

/** The search keys of what may follow the name of city: "tx", "texas", "usa", "texasusa" and so on for Austin. */
export function listAreaKeys(city: City): string[] {
  const regionKeys = listRegionKeys(city);
  const countryKeys = listCountryKeys(city.countryCode);
  const combinedKeys = regionKeys.flatMap((regionKey) =>
    countryKeys.map((countryKey) => regionKey + countryKey),
  );
  return [...regionKeys, ...countryKeys, ...combinedKeys];
}
