import "@expo/metro-runtime";
import { AppRoot } from "@kickwatt/client/src/composition/AppRoot";
import { createAppServices } from "@kickwatt/client/src/composition/createAppServices";
import type { DeviceServices } from "@kickwatt/client/src/ports/DeviceServices";
import { registerRootComponent } from "expo";
import { router } from "expo-router";
import { changeLanguage } from "i18next";
import { Dimensions, Platform } from "react-native";
import { createBrowserServices } from "./entry/createBrowserServices";
import type * as PhoneEntry from "./entry/createPhoneServices";
import type { DevTools } from "./entry/DevTools";
import { createFakes } from "./fakes/createFakes";
import { DevShell } from "./panel/DevShell";
import { RideSimulator } from "./simulator/RideSimulator";

const fakes = createFakes();
const simulator = new RideSimulator(fakes);

function createDevServices(): DeviceServices {
  if (Platform.OS === "web") return createBrowserServices(fakes, simulator);
  // react-native-maps and react-native-nfc-manager throw when a browser evaluates them.
  const { createPhoneServices }: typeof PhoneEntry = require("./entry/createPhoneServices");
  return createPhoneServices(fakes, simulator);
}

const tools: DevTools = {
  services: createAppServices(createDevServices()),
  fakes,
  simulator,
  router,
  dimensions: Dimensions,
  changeLanguage,
};
globalThis.kickwattDev = tools;

/** A reload stands for process death: the simulator carries on from the ride's last stored point. */
async function continueRestoredRide({ runningRides }: DevTools["services"]): Promise<void> {
  const ride = await runningRides.findRunningRide();
  const lastPoint = ride && (await runningRides.listPoints(ride.id)).at(-1);
  if (lastPoint) simulator.continueFrom(lastPoint);
}

void continueRestoredRide(tools.services);

registerRootComponent(() => (
  <DevShell tools={tools}>
    <AppRoot services={tools.services} />
  </DevShell>
));
