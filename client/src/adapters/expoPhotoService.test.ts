import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { readdirSync } from "node:fs";
import { expoPhotoService } from "./expoPhotoService";

jest.mock("expo-file-system", () => jest.requireActual("./testing/nodeFileSystem"));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);

/** Makes both pickers return a new file in the cache directory. */
function stubPickedPhoto(): File {
  const file = new File(Paths.cache, "picked.jpg");
  file.write("pixels");
  const assets = [{ uri: file.uri, width: 3000, height: 4000 }];
  picker.launchCameraAsync.mockResolvedValue({ canceled: false, assets });
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  return file;
}

function stubCameraPermission(granted: boolean): void {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted } as ImagePicker.PermissionResponse);
}

async function importLibraryPhoto(): Promise<string> {
  const photo = await expoPhotoService.importPhoto("library");
  if (photo.outcome !== "stored") throw new Error(`The import's outcome is ${photo.outcome}`);
  return photo.fileName;
}

beforeEach(() => jest.resetAllMocks());

test("copies a picked photo into the documents directory under the returned name", async () => {
  stubPickedPhoto();

  const fileName = await importLibraryPhoto();

  expect(fileName).toMatch(/^[0-9a-f-]{36}\.jpg$/);
  expect(await new File(Paths.document, "documents", fileName).text()).toBe("pixels");
});

test("stores a second photo beside the first", async () => {
  stubPickedPhoto();
  const firstFileName = await importLibraryPhoto();
  stubPickedPhoto();

  const secondFileName = await importLibraryPhoto();

  expect(readdirSync(`${Paths.document.path}/documents`)).toEqual([firstFileName, secondFileName].sort());
});

test("leaves no copy in the cache directory", async () => {
  const pickedFile = stubPickedPhoto();

  await importLibraryPhoto();

  expect(pickedFile.exists).toBe(false);
});

test("resolves a file name against the current document directory", () => {
  expect(expoPhotoService.getPhotoUri("a.jpg")).toBe(`${Paths.document.uri}/documents/a.jpg`);
});

test("opens the camera once its permission is granted", async () => {
  stubPickedPhoto();
  stubCameraPermission(true);

  await expoPhotoService.importPhoto("camera");

  expect(picker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ["images"], quality: 0.8 });
});

test("reports a denied camera permission", async () => {
  stubCameraPermission(false);

  expect(await expoPhotoService.importPhoto("camera")).toEqual({ outcome: "cameraDenied" });
});

test("reports a cancelled picker", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoService.importPhoto("library")).toEqual({ outcome: "cancelled" });
});

test("deletes a stored photo", async () => {
  stubPickedPhoto();
  const fileName = await importLibraryPhoto();

  await expoPhotoService.deletePhoto(fileName);

  expect(new File(Paths.document, "documents", fileName).exists).toBe(false);
});

test("deleting a missing photo succeeds", async () => {
  await expect(expoPhotoService.deletePhoto("missing.jpg")).resolves.toBeUndefined();
});
