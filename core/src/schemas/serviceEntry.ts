import { z } from "zod";
import { calendarDateSchema } from "./calendarDate";
import { createPageSchema, createTextSchema, creationIdSchema, idSchema, timestampSchema } from "./common";

export const MAX_SERVICE_KIND_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;
/** costCents counts hundredths in every currency, also in one that has no minor unit. */
export const CENTS_PER_UNIT = 100;
export const MAX_COST_CENTS = 20_000_000 * CENTS_PER_UNIT;

/** A StandardKind, which the app translates, or the rider's own text. */
export const serviceKindSchema = createTextSchema(MAX_SERVICE_KIND_LENGTH).min(1);

export const serviceEntrySchema = z.object({
  id: idSchema,
  scooterId: idSchema,
  date: z.iso.date(),
  kind: z.string(),
  note: z.string(),
  costCents: z.int().nullable(),
  currency: z.string().nullable(),
  createdAt: timestampSchema,
});
export type ServiceEntry = z.infer<typeof serviceEntrySchema>;

const costTotalSchema = z.object({ currency: z.string(), costCents: z.int(), entryCount: z.int() });
export type CostTotal = z.infer<typeof costTotalSchema>;

/** costTotals covers the whole log, whichever page is requested. */
export const serviceLogSchema = createPageSchema(serviceEntrySchema).extend({
  costTotals: z.array(costTotalSchema),
});
export type ServiceLog = z.infer<typeof serviceLogSchema>;

const ENTRY_FIELDS = {
  date: calendarDateSchema,
  kind: serviceKindSchema,
  note: createTextSchema(MAX_NOTE_LENGTH),
  costCents: z.int().min(0).max(MAX_COST_CENTS).nullable(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, "must be a three-letter code")
    .nullable(),
};

export const serviceEntryChangesSchema = z.object(ENTRY_FIELDS).partial();
export type ServiceEntryChanges = z.infer<typeof serviceEntryChangesSchema>;

export const serviceEntryRequestSchema = z
  .object({
    ...ENTRY_FIELDS,
    note: ENTRY_FIELDS.note.default(""),
    costCents: ENTRY_FIELDS.costCents.default(null),
    currency: ENTRY_FIELDS.currency.default(null),
  })
  .refine(({ costCents, currency }) => (costCents === null) === (currency === null), {
    path: ["currency"],
    message: "must be set exactly when costCents is set",
  });
export type ServiceEntryRequest = z.infer<typeof serviceEntryRequestSchema>;

export const createServiceEntryRequestSchema = serviceEntryRequestSchema.safeExtend({ id: creationIdSchema });
export type CreateServiceEntryRequest = z.infer<typeof createServiceEntryRequestSchema>;
