import type { MaintenanceItem } from "@kickwatt/core/schemas/maintenance";
import type { CreateScooterRequest, Scooter } from "@kickwatt/core/schemas/scooter";
import { getModelId, type DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import type { TestServer } from "./startTestServer";

export function createGarageHelpers(server: TestServer) {
  async function listItems(rider: DemoRider, scooterId = rider.scooterId): Promise<MaintenanceItem[]> {
    return (await server.sendRequest(rider, `GET /scooters/${scooterId}/maintenance`)).body.items;
  }

  return {
    listItems,

    async getItem(rider: DemoRider, kind: MaintenanceItem["kind"], scooterId = rider.scooterId) {
      const item = (await listItems(rider, scooterId)).find((candidate) => candidate.kind === kind);
      if (!item) throw new Error(`Scooter ${scooterId} has no item of kind ${kind}`);
      return item;
    },

    async listScooters(rider: DemoRider): Promise<Scooter[]> {
      return (await server.sendRequest(rider, "GET /scooters")).body.items;
    },

    async addScooter(rider: DemoRider, overrides: Partial<CreateScooterRequest> = {}) {
      const modelId = await getModelId(server.dependencies, "NIU KQi3 Pro");
      const scooter = { modelId, nickname: "Weekender", odometerStartKm: 0, ...overrides };
      return server.sendRequest(rider, "POST /scooters", scooter);
    },

    setEntitlementState: (rider: DemoRider, state: "active" | "expired") =>
      server.queryRows("UPDATE entitlements SET state = $2 WHERE profile_id = $1", [rider.id, state]),

    /** Moves lastDoneAt of every item back by calendar days in Berlin, the default city. */
    backdateItems: (rider: DemoRider, dayCount: number) =>
      server.queryRows(
        `UPDATE maintenance_items
         SET last_done_at = (last_done_at AT TIME ZONE $3 - make_interval(days => $2)) AT TIME ZONE $3
         WHERE scooter_id = $1`,
        [rider.scooterId, dayCount, "Europe/Berlin"],
      ),
  };
}
