import { timingSafeEqual } from "node:crypto";
import type {
  EmailLinkRequest,
  PasswordSignInRequest,
  SignInResponse,
  VerifyRequest,
} from "@kickwatt/core/schemas/auth";
import type { PoolClient } from "pg";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction } from "../db/database";
import { ApiError } from "../http/ApiError";
import { createSignInMail } from "../mail/signInMail";
import { findCredentialsByEmail, upsertAccount } from "../repositories/account.repository";
import {
  consumeChallenge,
  countDailyCodeFailures,
  insertChallenge,
  lockOpenChallenges,
  recordCodeFailure,
} from "../repositories/signInChallenge.repository";
import { verifyPassword } from "../security/passwords";
import { generateSignInCode, generateToken, hashToken } from "../security/tokens";
import { createSession } from "./session.service";

const MAX_CODE_ATTEMPT_COUNT = 5;
const MAX_DAILY_CODE_FAILURE_COUNT = 10;

export async function sendSignInMail(
  { pool, mailer, logger, environment }: Dependencies,
  { email, language }: EmailLinkRequest,
): Promise<void> {
  const token = generateToken();
  const code = generateSignInCode();
  await insertChallenge(pool, { email, tokenHash: hashToken(token), codeHash: hashToken(code) });

  const linkUrl = `${environment.PUBLIC_URL}/link/sign-in?token=${token}`;
  try {
    await mailer.sendMail(createSignInMail({ email, language, linkUrl, code }));
  } catch (error) {
    // Only the code is logged, because an SMTP reply can quote the recipient.
    logger.error(
      { code: error instanceof Error && "code" in error ? error.code : null },
      "Sign-in mail failed",
    );
    throw new ApiError("mail_unavailable", "the SMTP server did not accept the mail");
  }
}

/** Returns email when code belongs to one of its open challenges. Otherwise records the failure and returns null. */
async function consumeCode(client: PoolClient, email: string, code: string): Promise<string | null> {
  const challenges = await lockOpenChallenges(client, email, MAX_CODE_ATTEMPT_COUNT);
  if ((await countDailyCodeFailures(client, email)) >= MAX_DAILY_CODE_FAILURE_COUNT) return null;

  const challenge = challenges.find(({ codeHash }) => timingSafeEqual(codeHash, hashToken(code)));
  if (challenge) return consumeChallenge(client, challenge.tokenHash);
  await recordCodeFailure(client, email);
  return null;
}

export async function signInByEmail({ pool }: Dependencies, request: VerifyRequest): Promise<SignInResponse> {
  // A failure is returned, not thrown, so that the transaction commits the failed attempt.
  const response = await runTransaction(pool, async (client) => {
    const email =
      "token" in request
        ? await consumeChallenge(client, hashToken(request.token))
        : await consumeCode(client, request.email, request.code);
    return email === null ? null : createSession(client, await upsertAccount(client, email), "email");
  });
  if (response) return response;
  if ("token" in request) throw new ApiError("invalid_link", "token is unknown, used or expired");
  throw new ApiError("invalid_code", "code is wrong, used, expired or out of attempts");
}

export async function signInByPassword(
  { pool }: Dependencies,
  { email, password }: PasswordSignInRequest,
): Promise<SignInResponse> {
  const account = await findCredentialsByEmail(pool, email);
  const isValid = await verifyPassword(account?.passwordHash ?? null, password);
  if (!account || !isValid) throw new ApiError("invalid_credentials", "email and password do not match");
  return createSession(pool, account.id, "password");
}
