import { addDays } from "@kickwatt/core/maintenance/calendarDays";
import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { getLocalDate } from "@kickwatt/server/repositories/localDate.repository";
import { createCustomItem } from "@kickwatt/server/services/maintenance.service";
import { createScooter, updateScooter } from "@kickwatt/server/services/scooter.service";
import { createServiceEntry } from "@kickwatt/server/services/serviceEntry.service";
import { getModelId } from "./demoAccounts";
import { getSeededRider, type SeededRider } from "./seedRiders";
import { TEST_LOGIN_HANDLES } from "./testLogins";

/** No shop accepts these codes. The one with negative validDays is expired and stays hidden. */
const SAMPLE_CODES = [
  { brand: "Segway-Ninebot", code: "DEMO-TYRES15", description: "15% off tyres and tubes", validDays: 21 },
  { brand: "Segway-Ninebot", code: "DEMO-LOCK10", description: "€10 off locks and helmets", validDays: 60 },
  { brand: "Segway-Ninebot", code: "DEMO-EXPIRED", description: "Free shipping", validDays: -3 },
  { brand: "Xiaomi", code: "DEMO-PARTS20", description: "20% off spare parts", validDays: 45 },
];

const SERVICE_LOG = [
  { ageDays: 11, kind: "tyrePressure", note: "", costCents: null, currency: null },
  { ageDays: 24, kind: "screws", note: "", costCents: null, currency: null },
  {
    ageDays: 26,
    kind: "Puncture repair",
    note: "Rear tyre, on holiday in Basel.",
    costCents: 3500,
    currency: "CHF",
  },
  { ageDays: 58, kind: "brakes", note: "New cable, drum brake adjusted.", costCents: 2490, currency: "EUR" },
  { ageDays: 140, kind: "Annual inspection", note: "", costCents: 7900, currency: "EUR" },
];

async function backdateItems({ pool }: Dependencies, scooterId: string, ageDays: number): Promise<void> {
  await pool.query(
    "UPDATE maintenance_items SET last_done_at = now() - make_interval(days => $2) WHERE scooter_id = $1",
    [scooterId, ageDays],
  );
}

async function seedProGarage(dependencies: Dependencies, rider: SeededRider): Promise<void> {
  const today = await getLocalDate(dependencies.pool, rider.id);
  const scooter = await updateScooter(dependencies, rider, rider.scooterId, {
    warrantyEnd: addDays(today, 214),
  });
  await createCustomItem(dependencies, rider, scooter.id, {
    name: "Folding latch",
    intervalKm: 500,
    intervalDays: 90,
  });
  await backdateItems(dependencies, scooter.id, 60);
  // Shorter than the age of the brakes' service entry, so that they are due.
  await dependencies.pool.query(
    "UPDATE maintenance_items SET interval_days = 56 WHERE scooter_id = $1 AND kind = 'brakes'",
    [scooter.id],
  );
  for (const { ageDays, ...entry } of SERVICE_LOG) {
    await createServiceEntry(dependencies, rider, scooter.id, { ...entry, date: addDays(today, -ageDays) });
  }

  const modelId = await getModelId(dependencies, "NIU KQi3 Pro");
  await createScooter(dependencies, rider, { modelId, nickname: "Weekender", odometerStartKm: 236 });
}

/** Gives the Pro login a full garage, the free login a partly elapsed day interval, and two brands sample codes. */
export async function seedGarages(dependencies: Dependencies, riders: SeededRider[]): Promise<void> {
  const { pool } = dependencies;
  await seedProGarage(dependencies, getSeededRider(riders, TEST_LOGIN_HANDLES.pro));

  const freeRider = getSeededRider(riders, TEST_LOGIN_HANDLES.free);
  await backdateItems(dependencies, freeRider.scooterId, 9);

  for (const { brand, code, description, validDays } of SAMPLE_CODES) {
    await pool.query(
      "INSERT INTO discount_codes (brand, code, description, valid_until) VALUES ($1, $2, $3, current_date + $4::integer)",
      [brand, code, description, validDays],
    );
  }
}
