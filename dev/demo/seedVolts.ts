import { MAX_PAGE_SIZE } from "@kickwatt/core/schemas/common";
import type { Ride } from "@kickwatt/core/schemas/ride";
import { HOUR_MS, MINUTE_MS } from "@kickwatt/core/units/conversions";
import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { listFeedRides } from "@kickwatt/server/services/feed.service";
import { giveVolt } from "@kickwatt/server/services/volt.service";
import { SeededRandom } from "../simulator/SeededRandom";
import type { SeededRider } from "./seedRiders";
import { TEST_LOGIN_HANDLES } from "./testLogins";

const VOLT_PROBABILITY = 0.6;
const MAX_VOLT_DELAY_MS = 6 * HOUR_MS;
/** The test logins leave rides younger than this for the developer to tap. */
const MIN_TEST_LOGIN_DELAY_MS = 24 * HOUR_MS;

/** Most volts come within the first hour. The result can lie in the future. */
function drawVoltTimeMs(random: SeededRandom, giver: SeededRider, ride: Ride): number {
  const isTestLogin = Object.values(TEST_LOGIN_HANDLES).includes(giver.handle);
  const minDelayMs = isTestLogin ? MIN_TEST_LOGIN_DELAY_MS : MINUTE_MS;
  return Date.parse(ride.endedAt) + minDelayMs + random.drawBetween(0.2, 1) ** 5 * MAX_VOLT_DELAY_MS;
}

/** Each rider gives volts to some of the rides in their own feed. */
export async function seedVolts(dependencies: Dependencies, riders: SeededRider[]): Promise<void> {
  for (const [giverIndex, giver] of riders.entries()) {
    const random = new SeededRandom(giverIndex);
    const feed = await listFeedRides(dependencies, giver, { limit: MAX_PAGE_SIZE });
    for (const ride of feed.items) {
      const givenAtMs = drawVoltTimeMs(random, giver, ride);
      if (!random.drawChance(VOLT_PROBABILITY) || givenAtMs > Date.now()) continue;
      await giveVolt(dependencies, giver, ride.id);
      await dependencies.pool.query(
        "UPDATE volts SET created_at = $3 WHERE ride_id = $1 AND profile_id = $2",
        [ride.id, giver.id, new Date(givenAtMs)],
      );
    }
  }
}
