import type { NfcService, StickerWriteResult } from "@kickwatt/client/src/ports/NfcService";
import { createStore } from "zustand";

export const FAKE_TAG_ID = "04A1B2C3D4E5F6";
/** How long the simulated rider takes to hold the phone to a sticker. */
export const STICKER_DELAY_MS = 4000;

interface FakeNfcState {
  hardware: "on" | "off" | "absent";
  outcome: StickerWriteResult["status"];
  /** What the last written sticker holds. */
  stickerUrl: string | null;
}

export class FakeNfcService implements NfcService {
  readonly store = createStore<FakeNfcState>(() => ({
    hardware: "on",
    outcome: "written",
    stickerUrl: null,
  }));
  private cancellationCount = 0;

  async isSupported() {
    return this.store.getState().hardware !== "absent";
  }

  async writeSticker(url: string): Promise<StickerWriteResult> {
    const { hardware, outcome } = this.store.getState();
    if (hardware !== "on") return { status: "nfcOff" };

    const initialCancellationCount = this.cancellationCount;
    await new Promise((resolve) => setTimeout(resolve, STICKER_DELAY_MS));
    if (this.cancellationCount > initialCancellationCount) return { status: "cancelled" };
    if (outcome !== "written") return { status: outcome };

    this.store.setState({ stickerUrl: url });
    return { status: "written", tagId: FAKE_TAG_ID };
  }

  async cancelWrite() {
    this.cancellationCount += 1;
  }

  /** The simulated rider switches NFC on there. */
  async openSettings() {
    this.store.setState({ hardware: "on" });
  }
}
