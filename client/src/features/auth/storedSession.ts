import type { SignInResponse } from "@kickwatt/core/schemas/auth";
import { profileSchema, type Profile } from "@kickwatt/core/schemas/profile";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import type { SessionTokenStore } from "../../ports/SessionTokenStore";

const SESSION_KEY = "session";

const sessionRecordSchema = z.object({ version: z.literal(1), profile: profileSchema.nullable() });

/** A session needs both parts. The iOS keychain keeps a token across a reinstall, and AsyncStorage does not. */
export async function readStoredSession(tokenStore: SessionTokenStore): Promise<SignInResponse | null> {
  const [sessionToken, recordJson] = await Promise.all([
    tokenStore.readToken(),
    AsyncStorage.getItem(SESSION_KEY),
  ]);
  if (!sessionToken || !recordJson) return null;
  return { sessionToken, profile: sessionRecordSchema.parse(JSON.parse(recordJson)).profile };
}

export function writeStoredProfile(profile: Profile | null): Promise<void> {
  return AsyncStorage.setItem(
    SESSION_KEY,
    JSON.stringify({ version: 1, profile } satisfies z.infer<typeof sessionRecordSchema>),
  );
}

export async function writeStoredSession(
  tokenStore: SessionTokenStore,
  { sessionToken, profile }: SignInResponse,
): Promise<void> {
  await tokenStore.writeToken(sessionToken);
  await writeStoredProfile(profile);
}

export async function deleteStoredSession(tokenStore: SessionTokenStore): Promise<void> {
  await AsyncStorage.removeItem(SESSION_KEY);
  await tokenStore.deleteToken();
}
