import type { SessionTokenStore } from "../ports/SessionTokenStore";

const TOKEN_KEY = "sessionToken";
const CLOSED_TOKENS_KEY = "closedSessionTokens";
/** A bearer token contains no space. */
const TOKEN_SEPARATOR = " ";

interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export function createSessionTokenStore(storage: KeyValueStorage): SessionTokenStore {
  return {
    readToken: () => storage.getItem(TOKEN_KEY),
    writeToken: (sessionToken) => storage.setItem(TOKEN_KEY, sessionToken),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
    readClosedTokens: async () => (await storage.getItem(CLOSED_TOKENS_KEY))?.split(TOKEN_SEPARATOR) ?? [],
    writeClosedTokens: (sessionTokens) =>
      sessionTokens.length > 0
        ? storage.setItem(CLOSED_TOKENS_KEY, sessionTokens.join(TOKEN_SEPARATOR))
        : storage.removeItem(CLOSED_TOKENS_KEY),
  };
}
