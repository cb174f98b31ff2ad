import { useStore } from "zustand";
import { useServices } from "../../../composition/useServices";
import type { SessionState } from "../SessionManager";

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}
