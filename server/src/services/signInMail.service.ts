import { setTimeout as delay } from "node:timers/promises";
import type { EmailLinkRequest, EmailLinkResponse } from "@kickwatt/core/schemas/auth";
import type { Dependencies } from "../composition/dependencies";
import { ApiError } from "../http/ApiError";
import { encodeEmail } from "../mail/emailAddress";
import { createSignInMail } from "../mail/signInMail";
import type { Mail } from "../ports/Mailer";
import { insertChallenge } from "../repositories/signInChallenge.repository";
import { generateSignInCode, generateToken, hashToken } from "../security/tokens";

/** How long a request waits for the SMTP server. The delivery continues after it. */
const DELIVERY_WAIT_MS = 3000;

async function deliverMail({ mailer, logger }: Dependencies, mail: Mail): Promise<"accepted" | "failed"> {
  try {
    await mailer.sendMail(mail);
    return "accepted";
  } catch (error) {
    // Only the code is logged, because an SMTP reply can quote the recipient.
    const code = error instanceof Error && "code" in error ? error.code : null;
    logger.error({ code }, "Sign-in mail failed");
    return "failed";
  }
}

/** The mail is not a job, because a job's payload would store the token and the code unhashed. */
export async function sendSignInMail(
  dependencies: Dependencies,
  request: EmailLinkRequest,
): Promise<EmailLinkResponse> {
  const email = encodeEmail(request.email);
  const token = generateToken();
  const code = generateSignInCode();
  await insertChallenge(dependencies.pool, { email, tokenHash: hashToken(token), codeHash: hashToken(code) });

  const linkUrl = `${dependencies.environment.PUBLIC_URL}/link/sign-in?token=${token}`;
  const outcome = await Promise.race([
    deliverMail(dependencies, createSignInMail({ email, language: request.language, linkUrl, code })),
    delay(DELIVERY_WAIT_MS, "delayed" as const, { ref: false }),
  ]);
  if (outcome === "failed") throw new ApiError("mail_unavailable", "the SMTP server did not accept the mail");
  return { isDelayed: outcome === "delayed" };
}
