import type { ErrorCode } from "@kickwatt/core/schemas/error";

/** A refusal that is sent to the client as { error: { code, message } }. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Returns value, or throws not_found for resourceName when value is null. */
export function requireFound<Value>(value: Value | null, resourceName: string): Value {
  if (value === null) throw new ApiError("not_found", `${resourceName} not found`);
  return value;
}
