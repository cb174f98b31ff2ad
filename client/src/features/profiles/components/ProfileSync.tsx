import { useQuery } from "@tanstack/react-query";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { useRider } from "../../../composition/useRider";
import { refreshOwnProfile } from "../api/ownProfile";
import { useSentRequestPolling } from "../hooks/useSentRequestPolling";

/** Refreshes the own profile and its sent follow requests at sign-in, on reconnect and on return to the foreground. */
export function ProfileSync() {
  const rider = useRider();
  useQuery({ queryKey: ["ownProfile"], queryFn: () => refreshOwnProfile(rider), ...MEMORY_ONLY });
  useSentRequestPolling();
  return null;
}
