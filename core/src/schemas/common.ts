import { z } from "zod";
import { UNITS } from "../units/conversions";

export const MAX_PAGE_SIZE = 100;
const DEFAULT_PAGE_SIZE = 20;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
/** An id that the client gives to what it creates, so that a repeated request updates it and adds no second one. */
export const creationIdSchema = idSchema.optional();
export const unitsSchema = z.enum(UNITS);

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine((timestamp) => Date.parse(timestamp) >= 0, "must not precede 1970");

/** Trimmed user text. PostgreSQL's text type cannot store NUL. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes("\0"), "must not contain NUL characters");
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The body of a 202 or 204 response. */
export const emptyResponseSchema = z.unknown();
