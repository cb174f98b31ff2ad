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

interface ApiSession {
  sessionToken: string;
  onUnauthenticated?: () => void;
}

export class ApiClient {
  /** Without session, requests carry no token. */
  constructor(
    private readonly http: HttpClient,
    private session?: ApiSession,
  ) {}

  /** sessionToken must belong to the same account, so that a queued request is never sent as another rider. */
  replaceToken(sessionToken: string): void {
    this.session &&= { ...this.session, sessionToken };
  }

  /** Resolves with the parsed body. Rejects with NetworkError, ResponseError or, for an unexpected body, ZodError. */
  async sendRequest<Body>(
    schema: z.ZodType<Body>,
    request: Omit<HttpRequest, "sessionToken">,
  ): Promise<Body> {
    const { session } = this;
    const { status, body } = await this.http.sendRequest({ ...request, sessionToken: session?.sessionToken });
    if (status >= 200 && status < 300) return schema.parse(body);

    const error = new ResponseError(status, errorResponseSchema.safeParse(body).data?.error.code ?? null);
    // A 401 for a token that has since been replaced does not end the session.
    if (hasErrorCode(error, "unauthenticated") && session === this.session) session?.onUnauthenticated?.();
    throw error;
  }

  sendGet<Body>(schema: z.ZodType<Body>, path: string, query?: HttpRequest["query"]): Promise<Body> {
    return this.sendRequest(schema, { method: "GET", path, query });
  }
}
