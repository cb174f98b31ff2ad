export interface SessionTokenStore {
  readToken(): Promise<string | null>;
  writeToken(sessionToken: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** The tokens of closed sessions that the server has not revoked yet. */
  readClosedTokens(): Promise<string[]>;
  writeClosedTokens(sessionTokens: string[]): Promise<void>;
}
