import type { BackgroundTask } from "@kickwatt/client/src/ports/BackgroundTask";

export class FakeBackgroundTask implements BackgroundTask {
  isScheduled = false;
  private handler: (() => Promise<void>) | null = null;

  setTaskHandler(handler: () => Promise<void>): void {
    this.handler = handler;
  }

  async setIsScheduled(isScheduled: boolean): Promise<void> {
    this.isScheduled = isScheduled;
  }

  /** One run by the system. Does nothing unless the task is scheduled. */
  async runTask(): Promise<void> {
    if (this.isScheduled) await this.handler?.();
  }
}
