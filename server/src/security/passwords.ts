import { hash, verify } from "@node-rs/argon2";

/** argon2id, the library's default. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

/** Takes as long for a null passwordHash as for a real one, so that timing does not reveal an account. */
export async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize("NFKC"));
  await hashPassword(password);
  return false;
}
