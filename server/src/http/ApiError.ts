import type { ErrorCode } from "@kickwatt/core/schemas/error";

/** A refusal that is sent to the client as { error: { code, message } }. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    /** Sent as the Retry-After header. */
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

/** Returns value, or throws not_found when it is null. resourceName holds the kind and the id. */
export function requireFound<Value>(value: Value | null, resourceName: string): Value {
  if (value === null) throw new ApiError("not_found", `${resourceName} not found`);
  return value;
}

/** Returns the result of an insert, or throws id_conflict when it is null because another row has the id. */
export function requireInserted<Value>(value: Value | null, id: string | undefined): Value {
  if (value === null) throw new ApiError("id_conflict", `id: ${id} belongs to another row`);
  return value;
}
