import { z } from "zod";
import { UNITS } from "../units/conversions";

export const MAX_PAGE_SIZE = 100;
const DEFAULT_PAGE_SIZE = 20;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
/** An id that the client gives to what it creates, so that a repeated request updates it and adds no second one. */
export const creationIdSchema = idSchema.optional();
export const unitsSchema = z.enum(UNITS);

const MAX_TIMESTAMP_MS = Date.UTC(10_000, 0) - 1;

/** ISO 8601, within the limits of PostgreSQL's timestamptz input. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .regex(/(?:Z|[+-](?:0\d|1[0-5]):\d\d)$/, "must have an offset of at most 15:59")
  .refine((timestamp) => !/\.\d{10}/.test(timestamp), "must have at most 9 fractional digits")
  .refine((timestamp) => {
    const timeMs = Date.parse(timestamp);
    return timeMs >= 0 && timeMs <= MAX_TIMESTAMP_MS;
  }, "must lie in the years 1970 to 9999");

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
