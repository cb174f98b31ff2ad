import type { City, CitySearchQuery } from "@kickwatt/core/schemas/city";
import type { Page } from "@kickwatt/core/schemas/common";
import { createSearchKey } from "@kickwatt/core/text/searchText";
import type { Dependencies } from "../composition/dependencies";
import { findCitiesByPrefix } from "../repositories/city.repository";

/** Returns the best matches in one page. Text after a comma, as in "Paris, France", is ignored. */
export async function searchCities(
  { pool }: Dependencies,
  { query, limit }: CitySearchQuery,
): Promise<Page<City>> {
  const searchKey = createSearchKey(query.split(",")[0] ?? "");
  return {
    items: searchKey === "" ? [] : await findCitiesByPrefix(pool, searchKey, limit),
    nextCursor: null,
  };
}
