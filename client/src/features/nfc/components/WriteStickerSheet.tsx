// SCAFFOLD(lead)
import type { Scooter } from "@kickwatt/core/schemas/scooter";

export function WriteStickerSheet(_props: { scooter: Scooter; onClose: () => void }) {
  return null;
}
