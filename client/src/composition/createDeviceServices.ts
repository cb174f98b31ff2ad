import { APP_ID } from "@kickwatt/core/links/startLink";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { z } from "zod";
import { createAndroidLockScreen } from "../../widgets/androidLockScreen";
import { createAndroidWidgetService } from "../../widgets/androidWidget";
import { createIosLockScreen } from "../../widgets/iosLockScreen";
import { createIosWidgetService } from "../../widgets/iosWidget";
import { createAxiosHttpClient } from "../adapters/axiosHttpClient";
import { createCrashlyticsReporter } from "../adapters/crashlyticsReporter";
import { expoBackgroundTask } from "../adapters/expoBackgroundTask";
import { expoHaptics } from "../adapters/expoHaptics";
import { expoLocationService } from "../adapters/expoLocationService";
import { expoMotionService } from "../adapters/expoMotionService";
import { createExpoPushService } from "../adapters/expoPushService";
import { openExpoDatabase } from "../adapters/expoSqliteDatabase";
import { createExpoTonePlayer } from "../adapters/expoTonePlayer";
import { GoogleMapView } from "../adapters/GoogleMapView";
import { NativeDatePicker } from "../adapters/NativeDatePicker";
import { createNetInfoNetworkService } from "../adapters/netInfoNetworkService";
import { nativeLinkService } from "../adapters/nativeLinkService";
import { createNfcManagerService } from "../adapters/nfcManagerService";
import { secureSessionTokenStore } from "../adapters/secureSessionTokenStore";
import { unavailableBilling } from "../adapters/unavailableBilling";
import { expoSharingService } from "../adapters/expoSharingService";
import { expoPhotoService } from "../adapters/expoPhotoService";
import { TilelessMapView } from "../components/map/TilelessMapView";
import type { DeviceServices } from "../ports/DeviceServices";

interface DeviceConfig {
  serverUrl: string;
  /** Without a key, mounting a Google map crashes the app. */
  hasMapsKey: boolean;
}

const buildExtraSchema = z.object({ serverUrl: z.url(), platformsWithMapsKey: z.array(z.string()) });

/** Reads the values that app.config.ts embedded in the build. */
export function readDeviceConfig(): DeviceConfig {
  const { serverUrl, platformsWithMapsKey } = buildExtraSchema.parse(Constants.expoConfig?.extra);
  return { serverUrl, hasMapsKey: platformsWithMapsKey.includes(Platform.OS) };
}

export function createDeviceServices({ serverUrl, hasMapsKey }: DeviceConfig): DeviceServices {
  return {
    serverUrl,
    getNowMs: Date.now,
    openDatabase: openExpoDatabase,
    crashReporter: createCrashlyticsReporter(),
    http: createAxiosHttpClient(serverUrl),
    network: createNetInfoNetworkService(),
    sessionTokenStore: secureSessionTokenStore,
    location: expoLocationService,
    motion: expoMotionService,
    haptics: expoHaptics,
    tones: createExpoTonePlayer(),
    lockScreen: Platform.OS === "android" ? createAndroidLockScreen() : createIosLockScreen(),
    push: createExpoPushService(),
    backgroundTask: expoBackgroundTask,
    billing: unavailableBilling,
    sharing: expoSharingService,
    photos: expoPhotoService,
    nfc: createNfcManagerService(APP_ID),
    widgets: Platform.OS === "android" ? createAndroidWidgetService() : createIosWidgetService(),
    links: nativeLinkService,
    DatePicker: NativeDatePicker,
    MapView: hasMapsKey ? GoogleMapView : TilelessMapView,
  };
}
