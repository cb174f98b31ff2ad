import { z } from "zod";

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  validation_failed: 400,
  invalid_receipt: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_code: 401,
  code_attempts_exceeded: 401,
  codes_locked: 401,
  invalid_link: 401,
  pro_required: 403,
  own_ride: 403,
  own_profile: 403,
  wrong_password: 403,
  reauthentication_required: 403,
  not_found: 404,
  upload_expired: 408,
  profile_required: 409,
  profile_exists: 409,
  handle_taken: 409,
  id_conflict: 409,
  ride_conflict: 409,
  ride_deleted: 409,
  edit_would_reject: 409,
  season_closed: 409,
  receipt_in_use: 409,
  payload_too_large: 413,
  rate_limited: 429,
  upload_quota_exceeded: 429,
  internal_error: 500,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** code is any string, so that an installed app can read the errors of a later server. */
export const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
