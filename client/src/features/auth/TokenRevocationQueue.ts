import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import { ApiClient, hasErrorCode } from "../../api/ApiClient";
import { RetryLoop } from "../../api/RetryLoop";
import type { DeviceServices } from "../../ports/DeviceServices";

/** Keeps the token of a closed session until the server has revoked it, so that signing out works offline. */
export class TokenRevocationQueue {
  private sessionTokens: string[] = [];
  private readonly retryLoop: RetryLoop;

  constructor(private readonly ports: Pick<DeviceServices, "http" | "sessionTokenStore" | "crashReporter">) {
    this.retryLoop = new RetryLoop(() => this.revokeTokens(), ports.crashReporter);
  }

  async resumeQueue(): Promise<void> {
    this.sessionTokens = await this.ports.sessionTokenStore.readClosedTokens();
    void this.retryLoop.runTask();
  }

  /** Resolves once sessionToken is stored, without waiting for the server. */
  async enqueueToken(sessionToken: string): Promise<void> {
    await this.writeTokens([...this.sessionTokens, sessionToken]);
    void this.retryLoop.runTask();
  }

  private async revokeTokens(): Promise<void> {
    for (const sessionToken of this.sessionTokens) {
      const api = new ApiClient(this.ports.http, { sessionToken });
      try {
        await api.sendRequest(emptyResponseSchema, { method: "POST", path: "/auth/sign-out" });
      } catch (error) {
        if (!hasErrorCode(error, "unauthenticated")) throw error;
      }
      await this.writeTokens(this.sessionTokens.filter((queuedToken) => queuedToken !== sessionToken));
    }
  }

  private writeTokens(sessionTokens: string[]): Promise<void> {
    this.sessionTokens = sessionTokens;
    return this.ports.sessionTokenStore.writeClosedTokens(sessionTokens);
  }
}
