import type { PoolClient } from "pg";
import { executeStatement, queryOptionalRow, queryRow, type Queryable } from "../db/database";

interface Credentials {
  id: string;
  passwordHash: string | null;
}

const SELECT_CREDENTIALS = `SELECT id, password_hash AS "passwordHash" FROM accounts`;

/** Returns the id of the account with this email, creating it if none exists. */
export async function upsertAccount(db: Queryable, email: string): Promise<string> {
  const account = await queryRow<{ id: string }>(
    db,
    "INSERT INTO accounts (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id",
    [email],
  );
  return account.id;
}

export function findCredentialsByEmail(db: Queryable, email: string): Promise<Credentials | null> {
  return queryOptionalRow(db, `${SELECT_CREDENTIALS} WHERE email = $1`, [email]);
}

export function findCredentialsById(db: Queryable, accountId: string): Promise<Credentials | null> {
  return queryOptionalRow(db, `${SELECT_CREDENTIALS} WHERE id = $1`, [accountId]);
}

export async function updatePasswordHash(
  db: Queryable,
  accountId: string,
  passwordHash: string,
): Promise<void> {
  await executeStatement(db, "UPDATE accounts SET password_hash = $2 WHERE id = $1", [
    accountId,
    passwordHash,
  ]);
}

/** Deletes the rider's leaderboard entries and shared cells, and appends the changes to the counts that riders share. */
export async function withdrawRider(client: PoolClient, profileId: string): Promise<void> {
  await executeStatement(client, "SELECT withdraw_rider($1)", [profileId]);
}

/** The two sign-in tables are keyed by email. Every other record of the rider cascades from the account. */
export async function deleteAccountRecords(client: PoolClient, accountId: string): Promise<void> {
  const matchesEmail = "email = (SELECT email FROM accounts WHERE id = $1)";
  await executeStatement(client, `DELETE FROM sign_in_challenges WHERE ${matchesEmail}`, [accountId]);
  await executeStatement(client, `DELETE FROM sign_in_code_failures WHERE ${matchesEmail}`, [accountId]);
  await executeStatement(client, "DELETE FROM accounts WHERE id = $1", [accountId]);
}
