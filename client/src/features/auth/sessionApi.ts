import { createApiClient, type ApiClient } from "../../api/ApiClient";
import type { HttpClient } from "../../ports/HttpClient";

export interface SessionApi extends ApiClient {
  /** sessionToken must belong to the same account. */
  replaceToken(sessionToken: string): void;
}

/** A 401 for a token that has since been replaced does not call onUnauthenticated. */
export function createSessionApi(
  http: HttpClient,
  initialToken: string,
  onUnauthenticated: () => void,
): SessionApi {
  let currentToken = initialToken;
  return {
    replaceToken(sessionToken) {
      currentToken = sessionToken;
    },

    sendRequest(responseSchema, request) {
      const sessionToken = currentToken;
      const client = createApiClient(http, {
        sessionToken,
        onUnauthenticated: () => {
          if (sessionToken === currentToken) onUnauthenticated();
        },
      });
      return client.sendRequest(responseSchema, request);
    },
  };
}
