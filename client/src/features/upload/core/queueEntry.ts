import type { QueuedRideEdit } from "./rideEdit";

type QueuedRequest =
  { action: "upload" | "delete"; edit?: undefined } | { action: "edit"; edit: QueuedRideEdit };

export interface EntryProgress {
  /** Null when only a reconnect, the foreground or a sign-in triggers the next attempt. */
  dueAtMs: number | null;
  failureCount: number;
  /** The API's error code for the last attempt, if that failed with one. */
  errorCode?: string | null;
  /** The point batches that the server has confirmed, so that a retry continues after them. */
  sentBatchCount: number;
  pollCount: number;
}

export type QueueEntry = QueuedRequest & EntryProgress & { rideId: string };

export function createQueueEntry(rideId: string, request: QueuedRequest): QueueEntry {
  return { rideId, ...request, dueAtMs: 0, failureCount: 0, sentBatchCount: 0, pollCount: 0 };
}

/** False for a deletion that replaced the ride's upload while that was in flight, and for two edits of one ride. */
export function isSameRequest(first: QueueEntry, second: QueueEntry): boolean {
  return first.rideId === second.rideId && first.action === second.action && first.edit === second.edit;
}

/** An edit follows the ride's earlier edits and precedes its upload, so that a ride hidden offline is never visible. */
export function insertEditEntry(entries: QueueEntry[], rideId: string, edit: QueuedRideEdit): QueueEntry[] {
  const isUploadOfRide = (entry: QueueEntry) => entry.rideId === rideId && entry.action === "upload";
  return [
    ...entries.filter((entry) => !isUploadOfRide(entry)),
    createQueueEntry(rideId, { action: "edit", edit }),
    ...entries.filter(isUploadOfRide),
  ];
}

/** The entry that is due first. Only the first entry of each ride can be sent. */
export function findNextEntry(entries: QueueEntry[]): QueueEntry | undefined {
  const firstEntries = entries.filter(
    (entry) => entry === entries.find(({ rideId }) => rideId === entry.rideId),
  );
  const nextDueAtMs = Math.min(...firstEntries.map((entry) => entry.dueAtMs ?? Infinity));
  return firstEntries.find((entry) => entry.dueAtMs === nextDueAtMs);
}
