import { timingSafeEqual } from "node:crypto";
import type {
  LinkAccount,
  PasswordSignInRequest,
  SignInResponse,
  VerifyRequest,
} from "@kickwatt/core/schemas/auth";
import type { PoolClient } from "pg";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction } from "../db/database";
import { ApiError } from "../http/ApiError";
import { decodeEmail, encodeEmail } from "../mail/emailAddress";
import { findCredentialsByEmail, upsertAccount } from "../repositories/account.repository";
import {
  countDailyCodeFailures,
  deleteChallenges,
  findLinkAccount,
  lockUnexpiredChallenges,
  recordCodeFailure,
} from "../repositories/signInChallenge.repository";
import { verifyPassword } from "../security/passwords";
import { hashToken } from "../security/tokens";
import { createSession } from "./session.service";

const MAX_CODE_ATTEMPT_COUNT = 5;
const MAX_DAILY_CODE_FAILURE_COUNT = 10;

function createInvalidLinkError(): ApiError {
  return new ApiError("invalid_link", "token is unknown, used, superseded or expired");
}

/** Names the account of a link without using the link up. */
export async function getLinkAccount({ pool }: Dependencies, token: string): Promise<LinkAccount> {
  const account = await findLinkAccount(pool, hashToken(token));
  if (!account) throw createInvalidLinkError();
  return { ...account, email: decodeEmail(account.email) };
}

/** Returns the email that token proves, with its challenges locked. */
async function verifyLink(client: PoolClient, token: string): Promise<string | ApiError> {
  const tokenHash = hashToken(token);
  const account = await findLinkAccount(client, tokenHash);
  if (!account) return createInvalidLinkError();
  // A concurrent sign-in can delete the challenge before the lock is granted.
  const challenges = await lockUnexpiredChallenges(client, account.email);
  const isUnused = challenges.some((challenge) => challenge.tokenHash.equals(tokenHash));
  return isUnused ? account.email : createInvalidLinkError();
}

/** Returns email, with its challenges locked, when code proves it. No refusal depends on whether a locked code is right. */
async function verifyCode(client: PoolClient, email: string, code: string): Promise<string | ApiError> {
  const challenges = await lockUnexpiredChallenges(client, email);
  if ((await countDailyCodeFailures(client, email)) >= MAX_DAILY_CODE_FAILURE_COUNT) {
    return new ApiError("codes_locked", `email had ${MAX_DAILY_CODE_FAILURE_COUNT} wrong codes in 24 hours`);
  }

  const openChallenges = challenges.filter(
    ({ failedAttemptCount }) => failedAttemptCount < MAX_CODE_ATTEMPT_COUNT,
  );
  if (openChallenges.some(({ codeHash }) => timingSafeEqual(codeHash, hashToken(code)))) return email;

  await recordCodeFailure(client, email);
  return challenges.length > 0 && openChallenges.length === 0
    ? new ApiError("code_attempts_exceeded", `code is locked after ${MAX_CODE_ATTEMPT_COUNT} wrong attempts`)
    : new ApiError("invalid_code", "code is wrong, used, superseded or expired");
}

/** A sign-in ends every link and code that was mailed to the address. */
export async function signInByEmail({ pool }: Dependencies, request: VerifyRequest): Promise<SignInResponse> {
  // A refusal is returned, not thrown, so that the transaction commits the failed attempt.
  const result = await runTransaction(pool, async (client) => {
    const emailOrError =
      "token" in request
        ? await verifyLink(client, request.token)
        : await verifyCode(client, encodeEmail(request.email), request.code);
    if (emailOrError instanceof ApiError) return emailOrError;

    const accountId = await upsertAccount(client, emailOrError);
    await deleteChallenges(client, accountId);
    return createSession(client, accountId, "email");
  });
  if (result instanceof ApiError) throw result;
  return result;
}

export async function signInByPassword(
  { pool }: Dependencies,
  { email, password }: PasswordSignInRequest,
): Promise<SignInResponse> {
  const account = await findCredentialsByEmail(pool, encodeEmail(email));
  const isValid = await verifyPassword(account?.passwordHash ?? null, password);
  if (!account || !isValid) throw new ApiError("invalid_credentials", "email and password do not match");
  return createSession(pool, account.id, "password");
}
