import {
  SIGN_IN_LIFETIME_MINUTES,
  type SetPasswordRequest,
  type SignInResponse,
} from "@kickwatt/core/schemas/auth";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction, type Queryable } from "../db/database";
import { ApiError } from "../http/ApiError";
import { findCredentialsById, updatePasswordHash } from "../repositories/account.repository";
import { findProfile } from "../repositories/profile.repository";
import {
  deleteExpiredSessions,
  deleteOtherSessions,
  deleteSession,
  findViewer,
  insertSession,
  type SignInMethod,
  type Viewer,
} from "../repositories/session.repository";
import { deleteChallenges, deleteExpiredChallenges } from "../repositories/signInChallenge.repository";
import { hashPassword, verifyPassword } from "../security/passwords";
import { generateToken, hashToken } from "../security/tokens";

export async function createSession(
  db: Queryable,
  accountId: string,
  method: SignInMethod,
): Promise<SignInResponse> {
  const sessionToken = generateToken();
  await insertSession(db, hashToken(sessionToken), accountId, method);
  return { sessionToken, profile: await findProfile(db, accountId) };
}

export async function authenticateSession({ pool }: Dependencies, sessionToken: string): Promise<Viewer> {
  const viewer = await findViewer(pool, hashToken(sessionToken));
  if (!viewer) throw new ApiError("unauthenticated", "session token is unknown or expired");
  return viewer;
}

export function endSession({ pool }: Dependencies, viewer: Viewer): Promise<void> {
  return deleteSession(pool, viewer.sessionTokenHash);
}

async function requireReauthentication(
  db: Queryable,
  viewer: Viewer,
  { password, currentPassword }: SetPasswordRequest,
): Promise<void> {
  if (currentPassword) {
    const passwordHash = (await findCredentialsById(db, viewer.id))?.passwordHash ?? null;
    // After a lost response the request is repeated, and its new password is the current one by then.
    const isValid =
      (await verifyPassword(passwordHash, currentPassword)) || (await verifyPassword(passwordHash, password));
    if (!isValid) throw new ApiError("wrong_password", "currentPassword does not match");
  } else if (!viewer.hasRecentEmailSignIn) {
    const message = `requires currentPassword or an email sign-in within ${SIGN_IN_LIFETIME_MINUTES} minutes`;
    throw new ApiError("reauthentication_required", message);
  }
}

/** Sets the password, and ends the account's other sessions and its mailed links and codes. */
export async function setPassword(
  { pool }: Dependencies,
  viewer: Viewer,
  request: SetPasswordRequest,
): Promise<void> {
  await requireReauthentication(pool, viewer, request);
  const passwordHash = await hashPassword(request.password);
  await runTransaction(pool, async (client) => {
    // Challenges are locked before the account, as in an email sign-in.
    await deleteChallenges(client, viewer.id);
    await updatePasswordHash(client, viewer.id, passwordHash);
    await deleteOtherSessions(client, viewer);
  });
}

export async function purgeExpiredCredentials({ pool }: Dependencies): Promise<void> {
  await deleteExpiredChallenges(pool);
  await deleteExpiredSessions(pool);
}
