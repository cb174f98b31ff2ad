import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import type { PhotoService } from "../ports/PhotoService";

const DIRECTORY_NAME = "documents";
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], quality: 0.8 };

function getStoredFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

/** The picker writes to the cache directory, which the system may clear. Returns the stored file's name. */
async function storePickedFile(pickedFile: File): Promise<string> {
  const fileName = randomUUID() + pickedFile.extension;
  new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
  await pickedFile.copy(getStoredFile(fileName));
  // Otherwise the cached file would outlive the document's deletion.
  if (pickedFile.uri.startsWith(Paths.cache.uri)) pickedFile.delete();
  return fileName;
}

export const expoPhotoService: PhotoService = {
  async importPhoto(source) {
    // The system's library picker needs no permission.
    if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { outcome: "cameraDenied" };
    }

    const launchPicker =
      source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    if (!asset) return { outcome: "cancelled" };
    return { outcome: "stored", fileName: await storePickedFile(new File(asset.uri)) };
  },

  getPhotoUri: (fileName) => getStoredFile(fileName).uri,

  async deletePhoto(fileName) {
    const file = getStoredFile(fileName);
    if (file.exists) file.delete();
  },
};
