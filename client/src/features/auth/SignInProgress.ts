import { SIGN_IN_LIFETIME_MINUTES } from "@kickwatt/core/schemas/auth";
import { DAY_MS, MINUTE_MS } from "@kickwatt/core/units/conversions";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const DEFERRED_LINK_LIFETIME_MS = DAY_MS;
const MAIL_LIFETIME_MS = SIGN_IN_LIFETIME_MINUTES * MINUTE_MS;

interface SignInProgressState {
  /** The last link that was opened before the rider had a profile. */
  deferredLink: { path: string; expiresAtMs: number } | null;
  /** The last sign-in mail that this phone requested. */
  mailRequest: { email: string; isDelayed: boolean; expiresAtMs: number } | null;
}

const INITIAL_STATE: SignInProgressState = { deferredLink: null, mailRequest: null };

/** The state of an unfinished sign-in. It is stored, because the system may end the process while the mail app is open. */
export class SignInProgress {
  readonly store = createStore<SignInProgressState>()(
    persist(() => INITIAL_STATE, {
      name: "signInProgress",
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );

  async loadProgress(): Promise<void> {
    await this.store.persist.rehydrate();
  }

  deferLink(path: string): void {
    this.store.setState({ deferredLink: { path, expiresAtMs: Date.now() + DEFERRED_LINK_LIFETIME_MS } });
  }

  getDeferredLinkPath(): string | null {
    const { deferredLink } = this.store.getState();
    return deferredLink && deferredLink.expiresAtMs > Date.now() ? deferredLink.path : null;
  }

  clearDeferredLink(): void {
    this.store.setState({ deferredLink: null });
  }

  recordMailRequest(request: { email: string; isDelayed: boolean }): void {
    this.store.setState({ mailRequest: { ...request, expiresAtMs: Date.now() + MAIL_LIFETIME_MS } });
  }

  /** Returns null once the mail's link and code have expired. */
  getRequestedEmail(): string | null {
    const { mailRequest } = this.store.getState();
    return mailRequest && mailRequest.expiresAtMs > Date.now() ? mailRequest.email : null;
  }

  clearMailRequest(): void {
    this.store.setState({ mailRequest: null });
  }
}
