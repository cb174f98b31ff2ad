import { TilelessMapView } from "@kickwatt/client/src/components/map/TilelessMapView";
import { asyncStorageTokenStore } from "./asyncStorageTokenStore";
import { FakeBackgroundTask } from "./FakeBackgroundTask";
import { FakeCrashReporter } from "./FakeCrashReporter";
import { FakeDatePicker } from "./FakeDatePicker";
import { FakeHaptics } from "./FakeHaptics";
import { FakeLinkService } from "./FakeLinkService";
import { FakeLocationService } from "./FakeLocationService";
import { FakeLockScreen } from "./FakeLockScreen";
import { FakeMotionService } from "./FakeMotionService";
import { FakeNetworkService } from "./FakeNetworkService";
import { FakeBilling } from "./FakeBilling";
import { FakeSharingService } from "./FakeSharingService";
import { FakePhotoService } from "./FakePhotoService";
import { FakeNfcService } from "./FakeNfcService";
import { FakeTonePlayer } from "./FakeTonePlayer";
import { FakeWidgetService } from "./FakeWidgetService";
import { FakePushService } from "./FakePushService";

/** The stand-ins of the browser preview and the app tests, under their names in DeviceServices. */
export function createFakes() {
  return {
    network: new FakeNetworkService(),
    sessionTokenStore: asyncStorageTokenStore,
    location: new FakeLocationService(),
    motion: new FakeMotionService(),
    haptics: new FakeHaptics(),
    tones: new FakeTonePlayer(),
    lockScreen: new FakeLockScreen(),
    push: new FakePushService(),
    backgroundTask: new FakeBackgroundTask(),
    crashReporter: new FakeCrashReporter(),
    billing: new FakeBilling(),
    sharing: new FakeSharingService(),
    photos: new FakePhotoService(),
    nfc: new FakeNfcService(),
    widgets: new FakeWidgetService(),
    links: new FakeLinkService(),
    DatePicker: FakeDatePicker,
    MapView: TilelessMapView,
  };
}

export type Fakes = ReturnType<typeof createFakes>;
