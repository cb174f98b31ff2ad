import type { SignInResponse } from "@kickwatt/core/schemas/auth";
import type { Profile } from "@kickwatt/core/schemas/profile";
import { createStore } from "zustand";
import { ApiClient } from "../../api/ApiClient";
import type { DeviceServices } from "../../ports/DeviceServices";
import type { RiderServices } from "../../services/useRider";
import { suspendPendingReminders } from "../garage/maintenance/reminderStore";
import type { RideRecorder } from "../recording/RideRecorder";
import type { UploadQueue } from "../upload/UploadQueue";
import type { VoltQueue } from "../volts/VoltQueue";
import { AccountDeletion } from "./AccountDeletion";
import { SignInProgress } from "./SignInProgress";
import {
  deleteStoredSession,
  readStoredSession,
  writeStoredProfile,
  writeStoredSession,
} from "./storedSession";
import { TokenRevocationQueue } from "./TokenRevocationQueue";

/** Everything that lives from sign-in to sign-out. */
export interface RiderSession extends RiderServices {
  uploadQueue: UploadQueue;
  voltQueue: VoltQueue;
  /** Queued requests stay stored for the rider's next sign-in. */
  stopServices(): void;
  deleteQueryCache(): Promise<void>;
}

/** Null when the rider signed out, or has not signed in yet. */
type SignOutReason = "expired" | "accountDeleted" | "deletionUnconfirmed" | "localDataDeleted" | null;

export type SessionState =
  | { status: "restoring" }
  | { status: "signedOut"; reason: SignOutReason }
  | { status: "onboarding"; api: ApiClient }
  | { status: "signedIn"; api: ApiClient; rider: RiderSession; isNewRider: boolean };

interface SessionDependencies extends Pick<
  DeviceServices,
  "http" | "sessionTokenStore" | "push" | "crashReporter"
> {
  recorder: RideRecorder;
  createRiderSession: (api: ApiClient, profile: Profile) => Promise<RiderSession>;
  deleteLocalData: (profileId: string) => Promise<void>;
}

/** Moves the app between signed out, onboarding and signed in. Restoring a session needs no network. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: "restoring" }));
  readonly progress = new SignInProgress();
  /** Counts the calls of renewSession. */
  readonly renewalCountStore = createStore(() => 0);
  private readonly deletion: AccountDeletion;
  private readonly revocations: TokenRevocationQueue;

  constructor(private readonly dependencies: SessionDependencies) {
    this.deletion = new AccountDeletion(dependencies.deleteLocalData);
    this.revocations = new TokenRevocationQueue(dependencies);
  }

  async restoreSession(): Promise<void> {
    const { sessionTokenStore, crashReporter } = this.dependencies;
    try {
      await Promise.all([
        this.deletion.loadRecord(),
        this.progress.loadProgress(),
        this.revocations.resumeQueue(),
      ]);
      const session = await readStoredSession(sessionTokenStore);
      if (session?.profile && this.deletion.getStatus(session.profile.id) === "confirmed") {
        return await this.closeSession("accountDeleted");
      }
      await this.deletion.finishCleanup().catch(crashReporter.reportError);
      if (session) return await this.openSession(session);
      await this.discardStoredSession();
    } catch (error) {
      crashReporter.reportError(error);
    }
    const reason = this.deletion.getStatus() === "requested" ? "deletionUnconfirmed" : null;
    this.store.setState({ status: "signedOut", reason }, true);
  }

  async signIn(session: SignInResponse): Promise<void> {
    await writeStoredSession(this.dependencies.sessionTokenStore, session);
    await this.deletion.discardRequest();
    await this.openSession(session);
    this.progress.clearMailRequest();
  }

  /** Continues the open session with the token of a new sign-in by the same rider. */
  async renewSession({ sessionToken, profile }: SignInResponse): Promise<void> {
    if (!profile || profile.id !== this.getRider()?.profileId) {
      throw new Error("renewSession requires a session of the signed-in profile");
    }
    const { sessionTokenStore } = this.dependencies;
    const previousToken = await sessionTokenStore.readToken();
    await sessionTokenStore.writeToken(sessionToken);
    this.getApi()?.replaceToken(sessionToken);
    if (previousToken) await this.revocations.enqueueToken(previousToken);
    this.progress.clearMailRequest();
    this.renewalCountStore.setState((renewalCount) => renewalCount + 1);
  }

  async completeOnboarding(profile: Profile): Promise<void> {
    const state = this.store.getState();
    if (state.status !== "onboarding") return;
    await writeStoredProfile(profile);
    await this.openRiderSession(state.api, profile, { isNewRider: true });
  }

  clearNewRiderFlag(): void {
    const state = this.store.getState();
    if (state.status === "signedIn") this.store.setState({ ...state, isNewRider: false }, true);
  }

  async signOut(): Promise<void> {
    if (this.getApi()) await this.closeSession(this.isDeletionRequested() ? "deletionUnconfirmed" : null);
  }

  /** Deletes the account on the server, then its data on this phone. */
  async deleteAccount(): Promise<void> {
    const rider = this.getRider();
    if (!rider) throw new Error("deleteAccount requires a signed-in rider");
    await this.deletion.requestDeletion(rider.api, rider.profileId);
    // A start link can begin a ride while the request is in flight, and location tracking must not outlive the account.
    if (this.isRideRunning()) await this.dependencies.recorder.discardRide();
    // Another request's 401 can close the session before the deletion's response arrives.
    const isAwaitingOutcome = this.deletion.getStatus(rider.profileId) === "requested";
    if (rider === this.getRider() || isAwaitingOutcome) await this.closeSession("accountDeleted");
  }

  /** Applies the rider's answer after the session ended with the reason deletionUnconfirmed. */
  async resolveUnconfirmedDeletion({
    shouldDeleteLocalData,
  }: {
    shouldDeleteLocalData: boolean;
  }): Promise<void> {
    await (shouldDeleteLocalData ? this.deletion.confirmDeletion() : this.deletion.discardRequest());
    await this.deletion.finishCleanup();
    if (this.getApi()) return;
    this.store.setState(
      { status: "signedOut", reason: shouldDeleteLocalData ? "localDataDeleted" : null },
      true,
    );
  }

  private getApi(): ApiClient | null {
    const state = this.store.getState();
    return "api" in state ? state.api : null;
  }

  private getRider(): RiderSession | null {
    const state = this.store.getState();
    return state.status === "signedIn" ? state.rider : null;
  }

  private isRideRunning(): boolean {
    return this.dependencies.recorder.store.getState().ride !== null;
  }

  private isDeletionRequested(): boolean {
    return this.deletion.getStatus(this.getRider()?.profileId) === "requested";
  }

  private async openSession({ sessionToken, profile }: SignInResponse): Promise<void> {
    const onUnauthenticated = () => this.expireSession(api);
    const api = new ApiClient(this.dependencies.http, { sessionToken, onUnauthenticated });
    if (profile) await this.openRiderSession(api, profile, { isNewRider: false });
    else this.store.setState({ status: "onboarding", api }, true);
  }

  private async openRiderSession(
    api: ApiClient,
    profile: Profile,
    { isNewRider }: { isNewRider: boolean },
  ): Promise<void> {
    const { recorder, createRiderSession, crashReporter } = this.dependencies;
    const { ride } = recorder.store.getState();
    // Another account's ride is saved for that account.
    if (ride && ride.profileId !== profile.id) await recorder.finishRide();

    const rider = await createRiderSession(api, profile);
    rider.profileStore.subscribe((nextProfile) => {
      if (this.getApi() !== api) return;
      writeStoredProfile(nextProfile).catch(crashReporter.reportError);
      this.deletion.discardFailedRequest().catch(crashReporter.reportError);
    });
    this.store.setState({ status: "signedIn", api, rider, isNewRider }, true);
  }

  /** A running ride keeps its screen. The first request after Finish is refused again and ends the session. */
  private expireSession(api: ApiClient): void {
    if (this.getApi() !== api || this.isRideRunning()) return;
    const reason = this.isDeletionRequested() ? "deletionUnconfirmed" : "expired";
    this.closeSession(reason).catch(this.dependencies.crashReporter.reportError);
  }

  private async discardStoredSession(): Promise<void> {
    const { sessionTokenStore } = this.dependencies;
    const sessionToken = await sessionTokenStore.readToken();
    if (sessionToken) await this.revocations.enqueueToken(sessionToken);
    await deleteStoredSession(sessionTokenStore);
  }

  private async closeSession(reason: SignOutReason): Promise<void> {
    const rider = this.getRider();
    this.progress.clearMailRequest();
    this.store.setState({ status: "signedOut", reason }, true);
    rider?.stopServices();
    if (reason === "accountDeleted") await this.deletion.confirmDeletion();
    await this.discardStoredSession();
    await rider?.deleteQueryCache();
    if (rider) await suspendPendingReminders(rider.profileId);
    await this.dependencies.push.cancelAllReminders();
    await this.deletion.finishCleanup();
  }
}
