import { idSchema, timestampSchema, type Page } from "@kickwatt/core/schemas/common";
import { z } from "zod";
import { ApiError } from "./ApiError";

/** The keyset of a list that is ordered by a timestamp, then an id. The column must be timestamptz(3). */
export const timeKeysetSchema = z.object({ time: timestampSchema, id: idSchema });
export type TimeKeyset = z.infer<typeof timeKeysetSchema>;

/** Returns null for the first page. */
export function decodeCursor<Schema extends z.ZodType>(
  keysetSchema: Schema,
  cursor: string | undefined,
): z.infer<Schema> | null {
  if (!cursor) return null;
  try {
    return keysetSchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new ApiError("validation_failed", "cursor: must be a nextCursor of this list");
  }
}

/** rows must be queried with LIMIT limit + 1: the extra row shows that a next page exists. */
export function createPage<Item>(rows: Item[], limit: number, getKeyset: (item: Item) => object): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getKeyset(lastItem))).toString("base64url") };
}
