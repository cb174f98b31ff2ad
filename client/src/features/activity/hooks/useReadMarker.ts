import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useMarkActivityRead, useUnreadActivity } from "../api/activity";

/**
 * Marks all activity up to latestOccurredAt as read. Returns the marker from before this visit,
 * so that new items stay under New while the screen is open.
 */
export function useReadMarker(latestOccurredAt: string | undefined): string | undefined {
  const { data, dataUpdatedAt } = useUnreadActivity();
  const { mutate: markRead } = useMarkActivityRead();
  const isFocused = useIsFocused();
  const readUntil = data?.readUntil;

  const [initialReadUntil, setInitialReadUntil] = useState(readUntil);
  if (initialReadUntil === undefined && readUntil !== undefined) setInitialReadUntil(readUntil);

  // With dataUpdatedAt as a dependency, each successful poll repeats a request that failed.
  useEffect(() => {
    if (!isFocused || readUntil === undefined || latestOccurredAt === undefined) return;
    if (Date.parse(latestOccurredAt) > Date.parse(readUntil)) markRead(latestOccurredAt);
  }, [isFocused, readUntil, latestOccurredAt, dataUpdatedAt, markRead]);

  return initialReadUntil;
}
