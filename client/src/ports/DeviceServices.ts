import type { ComponentType } from "react";
import type { BackgroundTask } from "./BackgroundTask";
import type { CrashReporter } from "./CrashReporter";
import type { DatePickerProps } from "./DatePicker";
import type { Haptics } from "./Haptics";
import type { HttpClient } from "./HttpClient";
import type { LinkService } from "./LinkService";
import type { LocationService } from "./LocationService";
import type { LockScreen } from "./LockScreen";
import type { MapViewProps } from "./MapView";
import type { MotionService } from "./MotionService";
import type { NetworkService } from "./NetworkService";
import type { NfcService } from "./NfcService";
import type { PushService } from "./PushService";
import type { SessionTokenStore } from "./SessionTokenStore";
import type { Billing } from "./Billing";
import type { SharingService } from "./SharingService";
import type { PhotoService } from "./PhotoService";
import type { SqliteDatabase } from "./SqliteDatabase";
import type { TonePlayer } from "./TonePlayer";
import type { WidgetService } from "./WidgetService";

/** Everything that an entry point hands to the app. */
export interface DeviceServices {
  /** The server's PUBLIC_URL, without a trailing slash. */
  serverUrl: string;
  /** The clock that timestamps location fixes, in epoch milliseconds. */
  getNowMs: () => number;
  /** Called once. */
  openDatabase: () => Promise<SqliteDatabase>;
  links: LinkService;
  http: HttpClient;
  network: NetworkService;
  sessionTokenStore: SessionTokenStore;
  location: LocationService;
  motion: MotionService;
  haptics: Haptics;
  tones: TonePlayer;
  lockScreen: LockScreen;
  push: PushService;
  backgroundTask: BackgroundTask;
  crashReporter: CrashReporter;
  billing: Billing;
  sharing: SharingService;
  photos: PhotoService;
  nfc: NfcService;
  widgets: WidgetService;
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
}
