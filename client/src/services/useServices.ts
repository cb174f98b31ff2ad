import type { ApiClient } from "../api/ApiClient";
import type { DeviceServices } from "../ports/DeviceServices";
import type { LocalDatabase } from "../storage/LocalDatabase";
import { createServiceContext } from "./createServiceContext";
import type { LocalRideRepository } from "./localRides/LocalRideRepository";
import type { RunningRideRepository } from "./localRides/RunningRideRepository";

/** The services that live as long as the process and belong to no feature. */
export interface SharedServices extends DeviceServices {
  /** Sends no session token. */
  publicApi: ApiClient;
  database: LocalDatabase;
  runningRides: RunningRideRepository;
  localRides: LocalRideRepository;
}

export const [ServicesContext, useServices] = createServiceContext<SharedServices>("ServicesContext");
