import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import { profileSchema } from "@kickwatt/core/schemas/profile";
import { MINUTE_MS } from "@kickwatt/core/units/conversions";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { ResponseError, type ApiClient } from "../../api/ApiClient";

const RECORD_KEY = "accountDeletion";
/** The server can still be working on a request that timed out on the phone. */
const MAX_DELETION_DURATION_MS = 5 * MINUTE_MS;
/**
 * These statuses can follow a completed deletion. A proxy answers 502 or 504 when it has lost the API's response, and
 * the API answers 401 when the phone's HTTP stack repeats the request after a broken connection.
 */
const UNKNOWN_OUTCOME_STATUSES = [401, 502, 504];

const recordSchema = z.object({ profileId: z.string(), requestedAtMs: z.number(), isConfirmed: z.boolean() });
type DeletionRecord = z.infer<typeof recordSchema>;

/**
 * Keeps a record from before DELETE /account is sent until the request has failed or the local data is deleted.
 * "requested" means that the outcome is unknown. Only the server's response or the rider confirms a deletion, because
 * a later 401 can have other causes. A cleanup that process death interrupted continues at the next launch.
 */
export class AccountDeletion {
  private record: DeletionRecord | null = null;

  constructor(private readonly deleteLocalData: (profileId: string) => Promise<void>) {}

  async loadRecord(): Promise<void> {
    const recordJson = await AsyncStorage.getItem(RECORD_KEY);
    this.record = recordJson ? recordSchema.parse(JSON.parse(recordJson)) : null;
  }

  /** Without profileId, returns the status of any profile's deletion. */
  getStatus(profileId = this.record?.profileId): "none" | "requested" | "confirmed" {
    if (!this.record || this.record.profileId !== profileId) return "none";
    return this.record.isConfirmed ? "confirmed" : "requested";
  }

  async requestDeletion(api: ApiClient, profileId: string): Promise<void> {
    // Offline or with an ended session, this fails before there is an unknown outcome to record.
    await api.sendGet(profileSchema, "/profile");
    const earlierRecord = this.record;
    await this.writeRecord({ profileId, requestedAtMs: Date.now(), isConfirmed: false });
    try {
      await api.sendRequest(emptyResponseSchema, { method: "DELETE", path: "/account" });
    } catch (error) {
      const hasFailed = error instanceof ResponseError && !UNKNOWN_OUTCOME_STATUSES.includes(error.status);
      if (hasFailed) await this.writeRecord(earlierRecord);
      throw error;
    }
  }

  async confirmDeletion(): Promise<void> {
    if (this.record) await this.writeRecord({ ...this.record, isConfirmed: true });
  }

  /** Does nothing unless a deletion is confirmed. */
  async finishCleanup(): Promise<void> {
    if (!this.record?.isConfirmed) return;
    await this.deleteLocalData(this.record.profileId);
    await this.writeRecord(null);
  }

  /** Forgets a request whose outcome is unknown. The local data stays. */
  async discardRequest(): Promise<void> {
    if (this.getStatus() === "requested") await this.writeRecord(null);
  }

  /** Call it when the account is known to exist. An old unanswered request has then failed. */
  async discardFailedRequest(): Promise<void> {
    if (this.record && Date.now() - this.record.requestedAtMs > MAX_DELETION_DURATION_MS) {
      await this.discardRequest();
    }
  }

  private writeRecord(record: DeletionRecord | null): Promise<void> {
    this.record = record;
    return record
      ? AsyncStorage.setItem(RECORD_KEY, JSON.stringify(record))
      : AsyncStorage.removeItem(RECORD_KEY);
  }
}
