import { MINUTE_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import type { CrashReporter } from "../ports/CrashReporter";
import { reportUnexpectedError, subscribeToRetryTriggers } from "./backgroundRequests";

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

/** Repeats an idempotent task until it resolves: after a doubling delay, and at once on reconnect and foreground. */
export class RetryLoop {
  private failureCount = 0;
  private isStopped = false;
  private cancelRetry?: () => void;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly crashReporter: CrashReporter,
  ) {}

  /** Never rejects. */
  async runTask(): Promise<void> {
    this.cancelRetry?.();
    try {
      await this.task();
      this.failureCount = 0;
    } catch (error) {
      reportUnexpectedError(this.crashReporter, error);
      if (!this.isStopped) this.scheduleRetry();
    }
  }

  stopLoop(): void {
    this.isStopped = true;
    this.cancelRetry?.();
  }

  private scheduleRetry(): void {
    this.cancelRetry?.();
    const retryTask = () => void this.runTask();
    const timer = setTimeout(
      retryTask,
      Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS),
    );
    const unsubscribe = subscribeToRetryTriggers(retryTask);
    this.failureCount += 1;
    this.cancelRetry = () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }
}
