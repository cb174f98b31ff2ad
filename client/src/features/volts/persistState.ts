import type { CrashReporter } from "../../ports/CrashReporter";
import type { ProfileStore } from "../../storage/profileStorage";

/** Sets state at once and resolves after the write. A failed write is reported, and the state stays in memory. */
export async function persistState<State extends object>(
  store: ProfileStore<State>,
  state: State,
  crashReporter: CrashReporter,
): Promise<void> {
  try {
    await store.setState(state);
  } catch (error) {
    crashReporter.reportError(error);
  }
}
