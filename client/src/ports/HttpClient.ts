export interface HttpRequest {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  /** Null and undefined values are left out. */
  query?: Record<string, string | number | null | undefined>;
  body?: unknown;
  sessionToken?: string;
}

export interface HttpResponse {
  status: number;
  body: unknown;
}

/** No response arrived: the phone is offline, the server is unreachable or the request timed out. */
export class NetworkError extends Error {}

export interface HttpClient {
  /** Resolves for every HTTP status. Rejects with NetworkError. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}
