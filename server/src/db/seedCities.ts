import { readFile } from "node:fs/promises";
import path from "node:path";
import { parse } from "csv-parse/sync";
import { hasCities, insertCities } from "../repositories/city.repository";
import type { Queryable } from "./database";

export const CITY_SEED_PATH = path.join(__dirname, "seeds/cities.tsv");

/** Loads the GeoNames seed into an empty cities table. */
export async function seedCities(db: Queryable): Promise<void> {
  if (await hasCities(db)) return;
  await insertCities(
    db,
    parse(await readFile(CITY_SEED_PATH), { columns: true, delimiter: "\t", quote: false }),
  );
}
