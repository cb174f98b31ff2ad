// SCAFFOLD(garage)
import type { PhotoService } from "../ports/PhotoService";
export const expoPhotoService: PhotoService = {};
