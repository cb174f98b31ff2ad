import { createHash, randomBytes, randomInt } from "node:crypto";
import { SIGN_IN_CODE_LENGTH } from "@kickwatt/core/schemas/auth";

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

export function hashToken(token: string): Buffer {
  return createHash("sha256").update(token).digest();
}
