import { z } from "zod";
import { profileSchema } from "./profile";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_LIFETIME_MINUTES = 15;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

export const LANGUAGES = ["en", "de"] as const;
export type Language = (typeof LANGUAGES)[number];

/** zod's email pattern in lower case, with letters of any script in the domain. */
const EMAIL_PATTERN =
  /^(?:[a-z\d_'+-]+\.)*[a-z\d_'+-]*[a-z\d_+-]@(?:[\p{L}\d][\p{L}\p{M}\d-]*\.)+(?:xn--[a-z\d-]+|[\p{L}\p{M}]{2,})$/u;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: EMAIL_PATTERN }));

const signInCodeSchema = z
  .string()
  .max(50)
  .transform((code) => code.replace(/[\s-]/g, ""))
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/));

export const signInLinkSchema = z.object({
  token: z
    .string()
    .trim()
    .regex(/^[\w-]{1,200}$/),
});

export const emailLinkRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default("en"),
});
export type EmailLinkRequest = z.infer<typeof emailLinkRequestSchema>;

/** isDelayed is true when the mail server had not accepted the mail by the time of the response. */
export const emailLinkResponseSchema = z.object({ isDelayed: z.boolean().default(false) });
export type EmailLinkResponse = z.infer<typeof emailLinkResponseSchema>;

/** The account that a sign-in link opens. handle is null for an address without a profile. */
export const linkAccountSchema = z.object({ email: z.string(), handle: z.string().nullable() });
export type LinkAccount = z.infer<typeof linkAccountSchema>;

export const verifyRequestSchema = z.union(
  [signInLinkSchema, z.object({ email: emailSchema, code: signInCodeSchema })],
  {
    error: `expected token, or email and a code of ${SIGN_IN_CODE_LENGTH} digits`,
  },
);
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const passwordSignInRequestSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type PasswordSignInRequest = z.infer<typeof passwordSignInRequestSchema>;

export const setPasswordRequestSchema = z.object({
  password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
  currentPassword: z.string().max(MAX_PASSWORD_LENGTH).optional(),
});
export type SetPasswordRequest = z.infer<typeof setPasswordRequestSchema>;

export const signInResponseSchema = z.object({ sessionToken: z.string(), profile: profileSchema.nullable() });
export type SignInResponse = z.infer<typeof signInResponseSchema>;
