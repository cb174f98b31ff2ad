export type StickerFailure = "nfcOff" | "cancelled" | "readOnly" | "tooSmall" | "unsupported" | "interrupted";

export type StickerWriteResult = { status: "written"; tagId: string } | { status: StickerFailure };

export interface NfcService {
  /** False on a phone without NFC hardware. */
  isSupported(): Promise<boolean>;
  /** Waits for a sticker and writes url to it. prompt is the text of the iOS system sheet. */
  writeSticker(url: string, prompt: string): Promise<StickerWriteResult>;
  /** Ends a waiting writeSticker with "cancelled". Safe to call when none waits. */
  cancelWrite(): Promise<void>;
  /** Android only: NFC cannot be switched off on iOS. */
  openSettings(): Promise<void>;
}
