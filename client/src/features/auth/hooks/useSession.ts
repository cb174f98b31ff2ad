import { useStore } from "zustand";
import { createServiceContext } from "../../../services/createServiceContext";
import type { SessionManager, SessionState } from "../SessionManager";

export const [SessionManagerContext, useSessionManager] =
  createServiceContext<SessionManager>("SessionManagerContext");

export function useSession(): SessionState {
  return useStore(useSessionManager().store);
}

/** True from the end of onboarding until Garage setup has opened. */
export function useIsNewRider(): boolean {
  const state = useSession();
  return state.status === "signedIn" && state.isNewRider;
}
