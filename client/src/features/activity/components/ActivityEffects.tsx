import { useActivityAnnouncements } from "../hooks/useActivityAnnouncements";
import { usePushMessages } from "../hooks/usePushMessages";

export function ActivityEffects() {
  useActivityAnnouncements();
  usePushMessages();
  return null;
}
