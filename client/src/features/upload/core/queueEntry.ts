export interface QueueEntry {
  rideId: string;
  action: "upload" | "delete";
  /** Null when only a reconnect, the foreground or a sign-in triggers the next attempt. */
  dueAtMs: number | null;
  failureCount: number;
  /** The point batches that the server has confirmed, so that a retry continues after them. */
  sentBatchCount: number;
  pollCount: number;
}

export function createQueueEntry(rideId: string, action: QueueEntry["action"]): QueueEntry {
  return { rideId, action, dueAtMs: 0, failureCount: 0, sentBatchCount: 0, pollCount: 0 };
}

/** False for a deletion that replaced the ride's upload while that was in flight. */
export function isSameRequest(first: QueueEntry, second: QueueEntry): boolean {
  return first.rideId === second.rideId && first.action === second.action;
}
