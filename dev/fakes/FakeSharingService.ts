import type {
  MapDirections,
  SharingService,
  TextFile,
  ViewImage,
} from "@kickwatt/client/src/ports/SharingService";
import { createStore } from "zustand";

export interface SharedImage {
  widthPx: number;
  heightPx: number;
  /** The captured view's HTML in the browser preview, and empty elsewhere. */
  markup: string;
}

/** Oldest first. */
interface SharedContent {
  images: SharedImage[];
  texts: string[];
  files: TextFile[];
  directions: MapDirections[];
}

/** Records what the app hands to other apps. */
export class FakeSharingService implements SharingService {
  readonly store = createStore<SharedContent>(() => ({ images: [], texts: [], files: [], directions: [] }));

  async shareViewImage({ viewRef: { current: view }, ...size }: ViewImage): Promise<void> {
    if (!view) throw new Error("viewRef is not attached to a view");
    const markup = "innerHTML" in view ? String(view.innerHTML) : "";
    this.store.setState(({ images }) => ({ images: [...images, { ...size, markup }] }));
  }

  async shareText(text: string): Promise<void> {
    this.store.setState(({ texts }) => ({ texts: [...texts, text] }));
  }

  async shareTextFile(file: TextFile): Promise<void> {
    this.store.setState(({ files }) => ({ files: [...files, file] }));
  }

  async deleteSharedFiles(): Promise<void> {
    this.store.setState({ files: [] });
  }

  async openMapApp(request: MapDirections): Promise<void> {
    this.store.setState(({ directions }) => ({ directions: [...directions, request] }));
  }
}
