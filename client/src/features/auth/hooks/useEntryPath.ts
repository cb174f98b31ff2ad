import { useSession } from "./useSession";

const ENTRY_PATHS = {
  restoring: "/sign-in",
  signedOut: "/sign-in",
  onboarding: "/onboarding",
  signedIn: "/",
};

/** The first screen that the current session may open. */
export function useEntryPath(): string {
  return ENTRY_PATHS[useSession().status];
}
