import { createAxiosHttpClient } from "@kickwatt/client/src/adapters/axiosHttpClient";
import { openExpoDatabase } from "@kickwatt/client/src/adapters/expoSqliteDatabase";
import type { DeviceServices } from "@kickwatt/client/src/ports/DeviceServices";
import type { Fakes } from "../fakes/createFakes";
import { addStorageSwitch } from "../simulator/addStorageSwitch";
import type { RideSimulator } from "../simulator/RideSimulator";

export function createBrowserServices(fakes: Fakes, simulator: RideSimulator): DeviceServices {
  const serverUrl = `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
  return {
    ...fakes,
    serverUrl,
    getNowMs: simulator.getNowMs,
    openDatabase: async () =>
      addStorageSwitch(await openExpoDatabase(), () => simulator.store.getState().isStorageFull),
    http: fakes.network.wrapHttpClient(createAxiosHttpClient(serverUrl)),
  };
}
