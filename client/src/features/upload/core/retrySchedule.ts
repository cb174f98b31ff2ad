import { MINUTE_MS, SECOND_MS } from "@kickwatt/core/units/conversions";

const RETRY_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];
const FIRST_POLL_DELAY_MS = 250;
const MAX_POLL_DELAY_MS = 30 * SECOND_MS;

/** Returns null after the last step: the next attempt then waits for a reconnect, the foreground or a sign-in. */
export function getRetryDelayMs(failureCount: number): number | null {
  return RETRY_DELAYS_MS[failureCount - 1] ?? null;
}

/** The delay before asking again for the verdict of an uploaded ride. */
export function getPollDelayMs(pollCount: number): number {
  return Math.min(FIRST_POLL_DELAY_MS * 2 ** pollCount, MAX_POLL_DELAY_MS);
}
