import { createDeviceServices } from "@kickwatt/client/src/composition/createDeviceServices";
import type { DeviceServices } from "@kickwatt/client/src/ports/DeviceServices";
import Constants from "expo-constants";
import type { Fakes } from "../fakes/createFakes";
import type { RideSimulator } from "../simulator/RideSimulator";

export function createPhoneServices(fakes: Fakes, simulator: RideSimulator): DeviceServices {
  const metroHost = Constants.expoConfig?.hostUri?.split(":")[0];
  const device = createDeviceServices({
    serverUrl: `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT}`,
    hasMapsKey: process.env.EXPO_PUBLIC_HAS_MAPS_KEY === "true",
  });
  const services = { ...device, billing: fakes.billing, push: fakes.push };
  if (process.env.EXPO_PUBLIC_USES_SIMULATOR !== "true") return services;

  const { location, motion, network } = fakes;
  return {
    ...services,
    location,
    motion,
    network,
    http: network.wrapHttpClient(device.http),
    getNowMs: simulator.getNowMs,
  };
}
