import { z } from "zod";

export const DOCUMENT_TYPES = ["warranty", "invoice", "insurance"] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** One photo of a scooter's paperwork. It exists only on the phone. */
export const localDocumentSchema = z.object({
  id: z.string(),
  scooterId: z.string(),
  type: z.enum(DOCUMENT_TYPES),
  /** PhotoService resolves it to a URI. */
  fileName: z.string(),
  addedAtMs: z.int(),
});
export type LocalDocument = z.infer<typeof localDocumentSchema>;
