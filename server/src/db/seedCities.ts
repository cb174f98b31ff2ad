import { readFile } from "node:fs/promises";
import path from "node:path";
import { parse } from "csv-parse/sync";
import { hasCityCentres, upsertCities } from "../repositories/city.repository";
import type { Queryable } from "./database";

export const CITY_SEED_PATH = path.join(__dirname, "seeds/cities.tsv");

/** Loads the GeoNames seed into a cities table that is empty or has no centres. */
export async function seedCities(db: Queryable): Promise<void> {
  if (await hasCityCentres(db)) return;
  await upsertCities(
    db,
    parse(await readFile(CITY_SEED_PATH), { columns: true, delimiter: "\t", quote: false }),
  );
}
