import { errorResponseSchema, type ErrorCode } from "@kickwatt/core/schemas/error";
import type { z } from "zod";
import type { HttpClient, HttpRequest } from "../ports/HttpClient";

/** A response outside 2xx. code is null when the body is not the API's error body, as from a proxy. */
export class ResponseError extends Error {
  constructor(
    readonly status: number,
    readonly code: string | null,
  ) {
    super(`HTTP ${status} with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ResponseError && error.code === code;
}

const TEMPORARY_STATUSES = [401, 408, 429];

/** True when the API itself refused the request, so that sending it again cannot succeed. */
export function isNonRetryableError(error: unknown): error is ResponseError {
  if (!(error instanceof ResponseError) || error.code === null) return false;
  return error.status >= 400 && error.status < 500 && !TEMPORARY_STATUSES.includes(error.status);
}

export interface ApiClient {
  /** Resolves with the parsed body. Rejects with NetworkError, ResponseError or, for an unexpected body, ZodError. */
  sendRequest<Schema extends z.ZodType>(
    responseSchema: Schema,
    request: Omit<HttpRequest, "sessionToken">,
  ): Promise<z.infer<Schema>>;
}

interface ApiSession {
  sessionToken: string;
  onUnauthenticated: () => void;
}

/** Without session, requests carry no token. */
export function createApiClient(http: HttpClient, session?: ApiSession): ApiClient {
  return {
    async sendRequest(responseSchema, request) {
      const { status, body } = await http.sendRequest({ ...request, sessionToken: session?.sessionToken });
      if (status >= 200 && status < 300) return responseSchema.parse(body);

      const error = new ResponseError(status, errorResponseSchema.safeParse(body).data?.error.code ?? null);
      if (hasErrorCode(error, "unauthenticated")) session?.onUnauthenticated();
      throw error;
    },
  };
}
