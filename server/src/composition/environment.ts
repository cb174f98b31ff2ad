import { APP_ID } from "@kickwatt/core/links/startLink";
import { emailSchema } from "@kickwatt/core/schemas/auth";
import { z } from "zod";

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export const environmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, "")),
  /** Who the legal pages name. OPERATOR_EMAIL defaults to the address in MAIL_FROM. */
  OPERATOR_NAME: z.string().trim().min(1).optional(),
  OPERATOR_ADDRESS: z.string().trim().min(1).optional(),
  OPERATOR_EMAIL: emailSchema.optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** How many reverse proxies stand in front of the API. With 0, X-Forwarded-For is ignored. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  WEATHER_API_URL: z.url({ protocol: /^https?$/ }).optional(),
  /** Team id and bundle identifier, for iOS universal links. */
  APPLE_APP_ID: z.string().optional(),
  /** With ANDROID_CERT_FINGERPRINTS (SHA-256, comma-separated), for Android App Links. */
  ANDROID_PACKAGE_NAME: z.string().default(APP_ID),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(",").map((fingerprint) => fingerprint.trim().toUpperCase()))
    .optional(),
});
export type Environment = z.infer<typeof environmentSchema>;

/** Parses process.env, where an empty variable counts as unset. Exits with one line for each invalid variable. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema): z.infer<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== "")),
  );
  if (result.success) return result.data;
  for (const issue of result.error.issues) console.error(`${issue.path.join(".")}: ${issue.message}`);
  return process.exit(1);
}
