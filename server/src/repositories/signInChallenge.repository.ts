import { SIGN_IN_LIFETIME_MINUTES, type LinkAccount } from "@kickwatt/core/schemas/auth";
import { executeStatement, queryOptionalRow, queryRow, queryRows, type Queryable } from "../db/database";

interface SignInChallenge {
  tokenHash: Buffer;
  codeHash: Buffer;
  email: string;
}

export async function insertChallenge(
  db: Queryable,
  { tokenHash, codeHash, email }: SignInChallenge,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO sign_in_challenges (token_hash, code_hash, email, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))`,
    [tokenHash, codeHash, email, SIGN_IN_LIFETIME_MINUTES],
  );
}

export function findLinkAccount(db: Queryable, tokenHash: Buffer): Promise<LinkAccount | null> {
  return queryOptionalRow(
    db,
    `SELECT email, handle FROM sign_in_challenges
     LEFT JOIN accounts USING (email) LEFT JOIN profiles USING (id)
     WHERE token_hash = $1 AND expires_at > now()`,
    [tokenHash],
  );
}

/** The row locks serialize concurrent sign-ins and guesses for one email. */
export function lockUnexpiredChallenges(
  db: Queryable,
  email: string,
): Promise<(SignInChallenge & { failedAttemptCount: number })[]> {
  return queryRows(
    db,
    `SELECT token_hash AS "tokenHash", code_hash AS "codeHash", email, failed_attempt_count AS "failedAttemptCount"
     FROM sign_in_challenges WHERE email = $1 AND expires_at > now()
     ORDER BY token_hash FOR UPDATE`,
    [email],
  );
}

/** Ends every link and code of the account. It locks the rows in the order of lockUnexpiredChallenges. */
export async function deleteChallenges(db: Queryable, accountId: string): Promise<void> {
  await executeStatement(
    db,
    `DELETE FROM sign_in_challenges WHERE token_hash IN (
       SELECT token_hash FROM sign_in_challenges
       WHERE email = (SELECT email FROM accounts WHERE id = $1) AND expires_at > now()
       ORDER BY token_hash FOR UPDATE
     )`,
    [accountId],
  );
}

export async function countDailyCodeFailures(db: Queryable, email: string): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    db,
    "SELECT count(*) FROM sign_in_code_failures WHERE email = $1 AND failed_at > now() - interval '1 day'",
    [email],
  );
  return count;
}

/** A wrong code uses an attempt of every challenge for the email, since it was compared with each. */
export async function recordCodeFailure(db: Queryable, email: string): Promise<void> {
  await executeStatement(
    db,
    "UPDATE sign_in_challenges SET failed_attempt_count = failed_attempt_count + 1 WHERE email = $1",
    [email],
  );
  await executeStatement(db, "INSERT INTO sign_in_code_failures (email) VALUES ($1)", [email]);
}

export async function deleteExpiredChallenges(db: Queryable): Promise<void> {
  await executeStatement(db, "DELETE FROM sign_in_challenges WHERE expires_at <= now()");
  await executeStatement(db, "DELETE FROM sign_in_code_failures WHERE failed_at <= now() - interval '1 day'");
}
