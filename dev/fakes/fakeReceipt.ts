import { idSchema, timestampSchema } from "@kickwatt/core/schemas/common";
import { ENTITLEMENT_STATES } from "@kickwatt/core/schemas/entitlement";
import type { VerifiedPurchase } from "@kickwatt/server/ports/PurchaseVerifier";
import { z } from "zod";

const RECEIPT_PREFIX = "fake-receipt";
const FIELD_SEPARATOR = "|";

const identifierSchema = z.string().regex(/^[\w.-]{1,100}$/);
const receiptFieldsSchema = z.tuple([
  z.literal(RECEIPT_PREFIX),
  identifierSchema,
  identifierSchema,
  z.enum(ENTITLEMENT_STATES),
  timestampSchema,
  timestampSchema,
  idSchema.optional(),
]);

/** The unsigned receipt that FakeBilling issues and fakePurchaseVerifier accepts. */
export function encodeFakeReceipt({
  subscriptionId,
  productId,
  state,
  expiresAt,
  issuedAt,
  profileId,
}: VerifiedPurchase): string {
  const fields = [RECEIPT_PREFIX, subscriptionId, productId, state, expiresAt, issuedAt];
  return (profileId ? [...fields, profileId] : fields).join(FIELD_SEPARATOR);
}

export function decodeFakeReceipt(receipt: string): VerifiedPurchase | null {
  const fields = receiptFieldsSchema.safeParse(receipt.split(FIELD_SEPARATOR)).data;
  if (!fields) return null;
  const [, subscriptionId, productId, state, expiresAt, issuedAt, profileId = null] = fields;
  return { subscriptionId, productId, state, expiresAt, issuedAt, profileId };
}
