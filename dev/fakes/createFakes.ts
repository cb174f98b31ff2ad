import { TilelessMapView } from "@kickwatt/client/src/components/map/TilelessMapView";
import { asyncStorageTokenStore } from "./asyncStorageTokenStore";
import { FakeCrashReporter } from "./FakeCrashReporter";
import { FakeHaptics } from "./FakeHaptics";
import { FakeLocationService } from "./FakeLocationService";
import { FakeMotionService } from "./FakeMotionService";
import { FakeNetworkService } from "./FakeNetworkService";
import { FakePushService } from "./FakePushService";

/** The stand-ins of the browser preview and the app tests, under their names in DeviceServices. */
export function createFakes() {
  return {
    network: new FakeNetworkService(),
    sessionTokenStore: asyncStorageTokenStore,
    location: new FakeLocationService(),
    motion: new FakeMotionService(),
    haptics: new FakeHaptics(),
    push: new FakePushService(),
    crashReporter: new FakeCrashReporter(),
    MapView: TilelessMapView,
  };
}

export type Fakes = ReturnType<typeof createFakes>;
