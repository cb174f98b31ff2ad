export interface SessionTokenStore {
  readToken(): Promise<string | null>;
  writeToken(sessionToken: string): Promise<void>;
  deleteToken(): Promise<void>;
}
