import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { queryExists } from "@kickwatt/server/db/database";
import { seedRankings } from "./seedRankings";
import { seedFollows } from "./seedFollows";
import { seedVolts } from "./seedVolts";
import { seedGarages } from "./seedGarages";
import { seedActivity } from "./seedActivity";
import { seedRiders } from "./seedRiders";

/** Fills a database that has no accounts. All dates are relative to the present. */
export async function seedDemoData(dependencies: Dependencies): Promise<void> {
  if (await queryExists(dependencies.pool, "SELECT FROM accounts", [])) return;
  console.log("Seeding demo data…");
  const riders = await seedRiders(dependencies);
  await seedRankings(dependencies, riders);
  await seedFollows(dependencies, riders);
  await seedVolts(dependencies, riders);
  await seedGarages(dependencies, riders);
  await seedActivity(dependencies, riders);
}
