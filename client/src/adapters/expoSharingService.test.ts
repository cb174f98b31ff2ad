import { beforeEach, expect, jest, test } from "@jest/globals";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { readdirSync } from "node:fs";
import { Linking, PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import { expoSharingService } from "./expoSharingService";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("expo-file-system", () => jest.requireActual("./testing/nodeFileSystem"));

const STORY_IMAGE = { viewRef: { current: null }, widthPx: 1080, heightPx: 1920 };
const GPX_FILE = {
  fileName: "ride.gpx",
  content: "<gpx/>",
  mimeType: "application/gpx+xml",
  uniformTypeIdentifier: "com.topografix.gpx",
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(captureRef).mockResolvedValue("file:///tmp/ride.png");
});

test("asks for 1080 × 1920 pixels in the platform's unit", async () => {
  jest.spyOn(PixelRatio, "get").mockReturnValue(3);

  await expoSharingService.shareViewImage(STORY_IMAGE);

  const expectedSize = Platform.OS === "ios" ? { width: 360, height: 640 } : { width: 1080, height: 1920 };
  expect(captureRef).toHaveBeenCalledWith(STORY_IMAGE.viewRef, { format: "png", ...expectedSize });
});

test.each(["/tmp/ride.png", "file:///tmp/ride.png"])("shares the capture %s as a file URI", async (path) => {
  jest.mocked(captureRef).mockResolvedValue(path);

  await expoSharingService.shareViewImage(STORY_IMAGE);

  expect(shareAsync).toHaveBeenCalledWith("file:///tmp/ride.png", {
    mimeType: "image/png",
    UTI: "public.png",
  });
});

test("shares a text file from the cache directory with its types", async () => {
  await expoSharingService.shareTextFile(GPX_FILE);

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}/exports/ride.gpx`, {
    mimeType: "application/gpx+xml",
    UTI: "com.topografix.gpx",
  });
});

test("replaces an earlier file of the same name", async () => {
  await expoSharingService.shareTextFile({ ...GPX_FILE, content: "<previous/>" });

  await expoSharingService.shareTextFile(GPX_FILE);

  expect(await new File(Paths.cache, "exports", "ride.gpx").text()).toBe("<gpx/>");
});

test("deleteSharedFiles deletes a shared text file", async () => {
  await expoSharingService.shareTextFile(GPX_FILE);

  await expoSharingService.deleteSharedFiles();

  expect(readdirSync(Paths.cache.path)).toEqual([]);
});

test("deleteSharedFiles resolves when nothing was shared", async () => {
  await expect(expoSharingService.deleteSharedFiles()).resolves.toBeUndefined();
});

test("opens cycling directions between the coordinates when only a browser is installed", async () => {
  jest.spyOn(Linking, "canOpenURL").mockImplementation(async (url) => url.startsWith("https://"));
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);

  await expoSharingService.openMapApp({
    origin: { lat: 52.5, lon: 13.4 },
    destination: { lat: 52.52, lon: 13.41 },
    labels: { title: "Destination", dialogTitle: "Open", dialogMessage: "Choose", cancelText: "Cancel" },
  });

  expect(openUrl).toHaveBeenCalledWith(
    "https://www.google.com/maps/dir/?api=1&origin=52.5,13.4&destination=52.52,13.41&travelmode=bicycling",
  );
});
