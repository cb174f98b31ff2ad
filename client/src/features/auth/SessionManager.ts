import type { SignInResponse } from "@kickwatt/core/schemas/auth";
import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import type { Profile } from "@kickwatt/core/schemas/profile";
import { createStore } from "zustand";
import { createApiClient, type ApiClient } from "../../api/ApiClient";
import type { RiderServices } from "../../composition/createRiderServices";
import type { DeviceServices } from "../../ports/DeviceServices";
import type { RideRecorder } from "../recording/RideRecorder";
import {
  deleteStoredSession,
  readStoredSession,
  writeStoredProfile,
  writeStoredSession,
} from "./storedSession";

export type SessionState =
  | { status: "restoring" }
  | { status: "signedOut"; isExpired: boolean }
  | { status: "onboarding"; api: ApiClient }
  | { status: "signedIn"; api: ApiClient; rider: RiderServices; isNewRider: boolean };

interface SessionDependencies extends Pick<
  DeviceServices,
  "http" | "sessionTokenStore" | "push" | "crashReporter"
> {
  recorder: RideRecorder;
  createRiderServices: (api: ApiClient, profile: Profile) => Promise<RiderServices>;
}

/** Moves the app between signed out, onboarding and signed in. Restoring a session needs no network. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: "restoring" }));

  constructor(private readonly dependencies: SessionDependencies) {}

  async restoreSession(): Promise<void> {
    try {
      const session = await readStoredSession(this.dependencies.sessionTokenStore);
      if (session) return await this.openSession(session);
    } catch (error) {
      this.dependencies.crashReporter.reportError(error);
    }
    this.store.setState({ status: "signedOut", isExpired: false }, true);
  }

  async signIn(session: SignInResponse): Promise<void> {
    await writeStoredSession(this.dependencies.sessionTokenStore, session);
    await this.openSession(session);
  }

  async completeOnboarding(profile: Profile): Promise<void> {
    const state = this.store.getState();
    if (state.status !== "onboarding") return;
    await writeStoredProfile(profile);
    await this.openRiderSession(state.api, profile, { isNewRider: true });
  }

  async signOut(): Promise<void> {
    const api = this.getApi();
    await this.closeSession({ isExpired: false });
    // Signing out must work offline. The token is gone from the phone either way.
    void Promise.allSettled([
      api?.sendRequest(emptyResponseSchema, { method: "POST", path: "/auth/sign-out" }),
    ]);
  }

  private getApi(): ApiClient | null {
    const state = this.store.getState();
    return "api" in state ? state.api : null;
  }

  private async openSession({ sessionToken, profile }: SignInResponse): Promise<void> {
    const api = createApiClient(this.dependencies.http, {
      sessionToken,
      onUnauthenticated: () => this.expireSession(api),
    });
    if (profile) await this.openRiderSession(api, profile, { isNewRider: false });
    else this.store.setState({ status: "onboarding", api }, true);
  }

  private async openRiderSession(
    api: ApiClient,
    profile: Profile,
    { isNewRider }: { isNewRider: boolean },
  ): Promise<void> {
    const { recorder, createRiderServices, crashReporter } = this.dependencies;
    const { ride } = recorder.store.getState();
    // Another account's ride is saved for that account.
    if (ride && ride.profileId !== profile.id) await recorder.finishRide();

    const rider = await createRiderServices(api, profile);
    rider.profileStore.subscribe((nextProfile) => {
      if (this.getApi() === api) writeStoredProfile(nextProfile).catch(crashReporter.reportError);
    });
    this.store.setState({ status: "signedIn", api, rider, isNewRider }, true);
  }

  /** A running ride keeps its screen. The first request after Finish is refused again and ends the session. */
  private expireSession(api: ApiClient): void {
    if (this.getApi() !== api || this.dependencies.recorder.store.getState().ride) return;
    this.closeSession({ isExpired: true }).catch(this.dependencies.crashReporter.reportError);
  }

  private async closeSession({ isExpired }: { isExpired: boolean }): Promise<void> {
    const state = this.store.getState();
    this.store.setState({ status: "signedOut", isExpired }, true);
    const rider = state.status === "signedIn" ? state.rider : null;
    rider?.stopQueues();
    await deleteStoredSession(this.dependencies.sessionTokenStore);
    await rider?.deleteQueryCache();
    await this.dependencies.push.cancelAllReminders();
  }
}
