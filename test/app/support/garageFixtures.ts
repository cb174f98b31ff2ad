import { randomUUID } from "node:crypto";
import { DEFAULT_INTERVALS, type StandardKind } from "@kickwatt/core/maintenance/defaultIntervals";
import type { MaintenanceItem } from "@kickwatt/core/schemas/maintenance";
import type { Profile } from "@kickwatt/core/schemas/profile";
import type { CostTotal, ServiceEntry } from "@kickwatt/core/schemas/serviceEntry";
import { createTestPage, createTestScooter } from "../../inMemoryServer/fixtures";
import { createResponse } from "../../inMemoryServer/state";
import { pressButton } from "./interactions";
import { TestPhone } from "./TestPhone";

/** A signed-in phone, not yet launched, whose server lists what the test adds. The phone's date is 2026-06-17. */
export async function createGaragePhone(profileOverrides: Partial<Profile> = {}) {
  const phone = new TestPhone();
  const { server } = phone;
  const rider = await phone.createSignedInRider(profileOverrides);
  const scooterId = rider.scooter.id;
  const items: MaintenanceItem[] = [];
  const entries: ServiceEntry[] = [];
  const costTotals: CostTotal[] = [];

  server.overrideRoute("GET /scooters/:id/maintenance", ({ id }) =>
    createResponse(createTestPage(items.filter((item) => item.scooterId === id))),
  );
  server.stubResponse("GET /scooters/:id/service-entries", { ...createTestPage(entries), costTotals });
  server.overrideRoute("POST /maintenance-items/:id/done", ({ id }) => {
    const lastDoneAt = new Date().toISOString();
    const changes = {
      lastDoneAt,
      lastDoneDate: lastDoneAt.slice(0, 10),
      distanceSinceDoneKm: 0,
      undoableEntryId: randomUUID(),
    };
    return createResponse(Object.assign(items.find((item) => item.id === id) ?? {}, changes));
  });
  server.overrideRoute("DELETE /scooters/:id", ({ state, id }) => {
    state.scooters = state.scooters.filter((scooter) => scooter.id !== id);
    return createResponse("", 204);
  });

  return {
    ...rider,
    phone,
    entries,
    costTotals,
    openScooterPage: (tab = "maintenance") => phone.launchApp(`/scooters/${scooterId}?tab=${tab}`),
    listRequestBodies: (routeKey: string) => server.listRequests(routeKey).map(({ body }) => body),

    addSecondScooter() {
      const scooter = createTestScooter({
        ownerId: rider.profile.id,
        nickname: "Weekender",
        active: rider.profile.isPro,
      });
      server.state.scooters.push(scooter);
      return scooter;
    },

    addItem(kind: StandardKind, overrides: Partial<MaintenanceItem> = {}) {
      const lastDone = { lastDoneAt: "2026-06-10T10:00:00.000Z", lastDoneDate: "2026-06-10", lastDoneKm: 0 };
      const status = { distanceSinceDoneKm: 0, undoableEntryId: null, isDue: false };
      const item = {
        id: randomUUID(),
        scooterId,
        kind,
        name: null,
        ...DEFAULT_INTERVALS[kind],
        ...lastDone,
        ...status,
        ...overrides,
      };
      items.push(item);
      return item;
    },

    addEntry(overrides: Partial<ServiceEntry> = {}) {
      const fields = { date: "2026-05-01", kind: "New tyre", note: "", costCents: null, currency: null };
      const entry = {
        id: randomUUID(),
        scooterId,
        createdAt: new Date().toISOString(),
        ...fields,
        ...overrides,
      };
      entries.push(entry);
      return entry;
    },
  };
}

/** Starts in the Garage. */
export async function openScooterMenu(nickname = "Commuter") {
  await pressButton(new RegExp(`^${nickname},`));
  await pressButton("Scooter options");
}

/** Starts in the Garage. */
export async function removeScooter() {
  await openScooterMenu();
  await pressButton("Remove from garage");
  await pressButton("Remove scooter");
}

/** Starts on the catalogue's brands. */
export async function selectMaxG30() {
  await pressButton(/^Segway-Ninebot,/);
  await pressButton(/^Max G30,/);
}
