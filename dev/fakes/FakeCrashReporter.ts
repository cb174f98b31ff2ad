import type { CrashReporter } from "@kickwatt/client/src/ports/CrashReporter";
import { createStore } from "zustand";

export class FakeCrashReporter implements CrashReporter {
  readonly store = createStore<{ errors: unknown[] }>(() => ({ errors: [] }));

  readonly reportError = (error: unknown) => {
    this.store.setState(({ errors }) => ({ errors: [...errors, error] }));
  };
}
