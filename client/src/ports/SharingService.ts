import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import type { RefObject } from "react";
import type { View } from "react-native";

export interface ViewImage {
  /** The view needs collapsable={false}. */
  viewRef: RefObject<View | null>;
  widthPx: number;
  heightPx: number;
}

export interface TextFile {
  fileName: string;
  content: string;
  mimeType: string;
  /** The iOS counterpart of mimeType. */
  uniformTypeIdentifier: string;
}

export interface MapDirections {
  origin: Coordinate;
  destination: Coordinate;
  /** The label of the destination, and the texts of the dialog that offers the installed map apps. */
  labels: { title: string; dialogTitle: string; dialogMessage: string; cancelText: string };
}

/** Hands content to other apps. Each call also resolves when the rider cancels. */
export interface SharingService {
  /** Captures a view as a PNG and opens the share sheet. */
  shareViewImage(image: ViewImage): Promise<void>;
  shareText(text: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  /** Deletes the phone's copies of the shared text files. */
  deleteSharedFiles(): Promise<void>;
  openMapApp(directions: MapDirections): Promise<void>;
}
