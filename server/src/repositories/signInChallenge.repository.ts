import { SIGN_IN_LIFETIME_MINUTES } from "@kickwatt/core/schemas/auth";
import { queryOptionalRow, queryRow, queryRows, type Queryable } from "../db/database";

interface SignInChallenge {
  tokenHash: Buffer;
  codeHash: Buffer;
  email: string;
}

export async function insertChallenge(
  db: Queryable,
  { tokenHash, codeHash, email }: SignInChallenge,
): Promise<void> {
  await db.query(
    `INSERT INTO sign_in_challenges (token_hash, code_hash, email, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))`,
    [tokenHash, codeHash, email, SIGN_IN_LIFETIME_MINUTES],
  );
}

/** Deletes an unexpired challenge and returns its email. Of concurrent calls, one succeeds. */
export async function consumeChallenge(db: Queryable, tokenHash: Buffer): Promise<string | null> {
  const challenge = await queryOptionalRow<{ email: string }>(
    db,
    "DELETE FROM sign_in_challenges WHERE token_hash = $1 AND expires_at > now() RETURNING email",
    [tokenHash],
  );
  return challenge?.email ?? null;
}

/** The row locks serialize concurrent guesses for one email. */
export function lockOpenChallenges(
  db: Queryable,
  email: string,
  maxAttemptCount: number,
): Promise<SignInChallenge[]> {
  return queryRows(
    db,
    `SELECT token_hash AS "tokenHash", code_hash AS "codeHash", email FROM sign_in_challenges
     WHERE email = $1 AND expires_at > now() AND failed_attempt_count < $2
     ORDER BY created_at FOR UPDATE`,
    [email, maxAttemptCount],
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
  await db.query(
    "UPDATE sign_in_challenges SET failed_attempt_count = failed_attempt_count + 1 WHERE email = $1",
    [email],
  );
  await db.query("INSERT INTO sign_in_code_failures (email) VALUES ($1)", [email]);
}

export async function deleteExpiredChallenges(db: Queryable): Promise<void> {
  await db.query("DELETE FROM sign_in_challenges WHERE expires_at <= now()");
  await db.query("DELETE FROM sign_in_code_failures WHERE failed_at <= now() - interval '1 day'");
}
