import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { queryExists } from "@kickwatt/server/db/database";
import { seedRiders } from "./seedRiders";

/** Fills a database that has no accounts. All dates are relative to the present. */
export async function seedDemoData(dependencies: Dependencies): Promise<void> {
  if (await queryExists(dependencies.pool, "SELECT FROM accounts", [])) return;
  console.log("Seeding demo data…");
  await seedRiders(dependencies);
}
