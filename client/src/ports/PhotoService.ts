export type PhotoSource = "camera" | "library";

export type PhotoImport = { outcome: "stored"; fileName: string } | { outcome: "cancelled" | "cameraDenied" };

/** Photos in the app's private storage. Persist only fileName: the storage path changes with every iOS update. */
export interface PhotoService {
  /** Lets the rider take or choose one photo, and stores a copy of it. */
  importPhoto(source: PhotoSource): Promise<PhotoImport>;
  getPhotoUri(fileName: string): string;
  /** Also succeeds when the file is missing. */
  deletePhoto(fileName: string): Promise<void>;
}
