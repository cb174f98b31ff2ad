import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import { profileSchema } from "@kickwatt/core/schemas/profile";
import { MINUTE_MS } from "@kickwatt/core/units/conversions";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import type { ApiClient } from "../../api/ApiClient";

const RECORD_KEY = "accountDeletion";
/** The server can still be working on a request that timed out on the phone. */
const MAX_DELETION_DURATION_MS = 5 * MINUTE_MS;

const recordSchema = z.object({ profileId: z.string(), requestedAtMs: z.number(), isConfirmed: z.boolean() });
type DeletionRecord = z.infer<typeof recordSchema>;

/** Rejects when the server is unreachable or refuses the session. */
export async function verifySession(api: ApiClient): Promise<void> {
  await api.sendGet(profileSchema, "/profile");
}

/**
 * Keeps a record from before DELETE /account is sent until the local data is deleted. With the record, a later 401
 * confirms a deletion whose response was lost, and a cleanup that process death interrupted continues at the next launch.
 */
export class AccountDeletion {
  private record: DeletionRecord | null = null;

  constructor(private readonly deleteLocalData: (profileId: string) => Promise<void>) {}

  async loadRecord(): Promise<void> {
    const recordJson = await AsyncStorage.getItem(RECORD_KEY);
    this.record = recordJson ? recordSchema.parse(JSON.parse(recordJson)) : null;
  }

  getStatus(profileId: string | undefined): "none" | "requested" | "confirmed" {
    if (!this.record || this.record.profileId !== profileId) return "none";
    return this.record.isConfirmed ? "confirmed" : "requested";
  }

  async requestDeletion(api: ApiClient, profileId: string): Promise<void> {
    // Without this check, a session that had already ended would be taken for a deleted account.
    await verifySession(api);
    await this.writeRecord({ profileId, requestedAtMs: Date.now(), isConfirmed: false });
    await api.sendRequest(emptyResponseSchema, { method: "DELETE", path: "/account" });
  }

  async confirmDeletion(): Promise<void> {
    if (this.record) await this.writeRecord({ ...this.record, isConfirmed: true });
  }

  /** Does nothing unless a deletion is confirmed. */
  async finishCleanup(): Promise<void> {
    if (!this.record?.isConfirmed) return;
    await this.deleteLocalData(this.record.profileId);
    await this.removeRecord();
  }

  /** Call it when the account is known to exist. An old unanswered request has then failed. */
  async discardFailedRequest(): Promise<void> {
    if (!this.record || this.record.isConfirmed) return;
    if (Date.now() - this.record.requestedAtMs > MAX_DELETION_DURATION_MS) await this.removeRecord();
  }

  private writeRecord(record: DeletionRecord): Promise<void> {
    this.record = record;
    return AsyncStorage.setItem(RECORD_KEY, JSON.stringify(record));
  }

  private removeRecord(): Promise<void> {
    this.record = null;
    return AsyncStorage.removeItem(RECORD_KEY);
  }
}
