import { SIGN_IN_LIFETIME_MINUTES } from "@kickwatt/core/schemas/auth";
import { executeStatement, queryOptionalRow, type Queryable } from "../db/database";

export type SignInMethod = "email" | "password";

/** The account behind a request's session token. */
export interface Viewer {
  /** The id of both the account and its profile. */
  id: string;
  sessionTokenHash: Buffer;
  hasProfile: boolean;
  isPro: boolean;
  /** True when this session began with an email sign-in within the last SIGN_IN_LIFETIME_MINUTES. */
  hasRecentEmailSignIn: boolean;
}

export async function insertSession(
  db: Queryable,
  tokenHash: Buffer,
  accountId: string,
  method: SignInMethod,
): Promise<void> {
  await executeStatement(db, "INSERT INTO sessions (token_hash, account_id, method) VALUES ($1, $2, $3)", [
    tokenHash,
    accountId,
    method,
  ]);
}

export function findViewer(db: Queryable, tokenHash: Buffer): Promise<Viewer | null> {
  return queryOptionalRow(
    db,
    `SELECT account_id AS id, token_hash AS "sessionTokenHash",
       EXISTS (SELECT FROM profiles WHERE id = account_id) AS "hasProfile",
       EXISTS (SELECT FROM pro_profiles WHERE profile_id = account_id) AS "isPro",
       method = 'email' AND created_at > now() - make_interval(mins => $2) AS "hasRecentEmailSignIn"
     FROM sessions WHERE token_hash = $1 AND expires_at > now()`,
    [tokenHash, SIGN_IN_LIFETIME_MINUTES],
  );
}

export async function deleteSession(db: Queryable, tokenHash: Buffer): Promise<void> {
  await executeStatement(db, "DELETE FROM sessions WHERE token_hash = $1", [tokenHash]);
}

export async function deleteOtherSessions(db: Queryable, { id, sessionTokenHash }: Viewer): Promise<void> {
  await executeStatement(db, "DELETE FROM sessions WHERE account_id = $1 AND token_hash <> $2", [
    id,
    sessionTokenHash,
  ]);
}

export async function deleteExpiredSessions(db: Queryable): Promise<void> {
  await executeStatement(db, "DELETE FROM sessions WHERE expires_at <= now()");
}
