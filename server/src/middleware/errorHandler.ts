import { ERROR_STATUSES, type ErrorResponse } from "@kickwatt/core/schemas/error";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import type { ErrorRequestHandler, RequestHandler } from "express";
import { z } from "zod";
import type { Dependencies } from "../composition/dependencies";
import { ApiError } from "../http/ApiError";

export const MAX_BODY_BYTES = 1024 * 1024;

/** What Express throws for a body or a URL that it cannot decode. */
const decodingErrorSchema = z.object({ status: z.int().min(400).max(499) });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = decodingErrorSchema.safeParse(error).data?.status;
  if (status === undefined) return new ApiError("internal_error", "unexpected server error");
  if (status === ERROR_STATUSES.payload_too_large) {
    return new ApiError("payload_too_large", `body: exceeds the limit of ${MAX_BODY_BYTES} bytes (1 MB)`);
  }
  return new ApiError(
    "validation_failed",
    error instanceof URIError ? "path: invalid percent-encoding" : "body: invalid JSON",
  );
}

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError("not_found", `no route for ${request.method} ${request.path}`);
};

export function createErrorHandler({ logger }: Dependencies): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { code, message, retryAfterMs } = convertToApiError(error);
    if (retryAfterMs !== undefined) response.set("Retry-After", String(Math.ceil(retryAfterMs / SECOND_MS)));
    if (code === "internal_error") logger.error({ err: error, path: request.path }, "Request failed");
    response.status(ERROR_STATUSES[code]).json({ error: { code, message } } satisfies ErrorResponse);
  };
}
