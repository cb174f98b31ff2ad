import { useOwnProfileRefresh } from "../api/ownProfile";
import { useSentRequestPolling } from "../../follows/hooks/useSentRequestPolling";

/** Refreshes the own profile and its sent follow requests at sign-in, on reconnect and on return to the foreground. */
export function ProfileSync() {
  useOwnProfileRefresh();
  useSentRequestPolling();
  return null;
}
