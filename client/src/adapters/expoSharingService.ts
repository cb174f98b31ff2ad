import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform, Share } from "react-native";
import { showLocation, type MapId } from "react-native-map-link";
import { captureRef } from "react-native-view-shot";
import type { SharingService } from "../ports/SharingService";

/** Android offers the apps in an Alert, which has room for two beside Cancel. */
const MAP_APP_IDS: MapId[] = ["apple-maps", "google-maps", "osmand"];

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

export const expoSharingService: SharingService = {
  async shareViewImage({ viewRef, widthPx, heightPx }) {
    // captureRef reads the size as points on iOS and as pixels on Android.
    const pixelsPerUnit = Platform.OS === "ios" ? PixelRatio.get() : 1;
    const path = await captureRef(viewRef, {
      format: "png",
      width: widthPx / pixelsPerUnit,
      height: heightPx / pixelsPerUnit,
    });
    const uri = path.startsWith("file://") ? path : `file://${path}`;
    await shareAsync(uri, { mimeType: "image/png", UTI: "public.png" });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareTextFile({ fileName, content, mimeType, uniformTypeIdentifier }) {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    // The file is kept, because the receiving app may read it after shareAsync resolves.
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifier });
  },

  async deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },

  async openMapApp({ origin, destination, labels }) {
    await showLocation({
      ...labels,
      sourceLatitude: origin.lat,
      sourceLongitude: origin.lon,
      latitude: destination.lat,
      longitude: destination.lon,
      directionsMode: "bike",
      appsWhiteList: MAP_APP_IDS,
      // Google Maps opens in the browser when it is not installed, so there is always one choice.
      alwaysIncludeGoogle: true,
      // Without it, Google Maps searches for the title.
      googleForceLatLon: true,
    });
  },
};
