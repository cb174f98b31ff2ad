import { MAX_PAGE_SIZE } from "@kickwatt/core/schemas/common";
import type { DiscountCode } from "@kickwatt/core/schemas/scooter";
import { queryRows, type Queryable } from "../db/database";

/** Returns the brand's codes that are valid on date, the first to expire first. */
export function findDiscountCodes(db: Queryable, brand: string, date: string): Promise<DiscountCode[]> {
  return queryRows(
    db,
    `SELECT id, brand, code, description, valid_until AS "validUntil" FROM discount_codes
     WHERE lower(brand) = lower($1) AND valid_until >= $2
     ORDER BY valid_until, code LIMIT $3`,
    [brand, date, MAX_PAGE_SIZE],
  );
}
