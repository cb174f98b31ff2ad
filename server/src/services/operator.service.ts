import type { Operator } from "@kickwatt/core/schemas/operator";
import type { Dependencies } from "../composition/dependencies";
import { requireFound } from "../http/ApiError";
import { encodeEmail } from "../mail/emailAddress";
import { findCredentialsByEmail } from "../repositories/account.repository";
import { deleteAccount } from "./account.service";

export function getOperator({ environment }: Dependencies): Operator {
  const { OPERATOR_NAME, OPERATOR_ADDRESS, OPERATOR_EMAIL, MAIL_FROM } = environment;
  const senderAddress = /<([^<>]+)>\s*$/.exec(MAIL_FROM)?.[1] ?? MAIL_FROM;
  return {
    name: OPERATOR_NAME ?? null,
    address: OPERATOR_ADDRESS ?? null,
    email: OPERATOR_EMAIL ?? senderAddress,
  };
}

/** Carries out a deletion that a rider requested by mail. No route calls it. */
export async function deleteAccountByEmail(dependencies: Dependencies, email: string): Promise<void> {
  const account = await findCredentialsByEmail(dependencies.pool, encodeEmail(email));
  await deleteAccount(dependencies, requireFound(account, `account ${email}`));
}
