import type { AppServices } from "@kickwatt/client/src/composition/createAppServices";
import type { ImperativeRouter } from "expo-router";
import type { Dimensions } from "react-native";
import type { Fakes } from "../fakes/createFakes";
import type { RideSimulator } from "../simulator/RideSimulator";

export interface DevTools {
  services: AppServices;
  fakes: Fakes;
  simulator: RideSimulator;
  router: ImperativeRouter;
  dimensions: Dimensions;
  changeLanguage: (language: string) => Promise<unknown>;
}

declare global {
  /** For the debugger's console and for browser tests. */
  var kickwattDev: DevTools;
}
