import { expect, test } from "vitest";
import { waitForShutdownSignal } from "./waitForShutdownSignal";

test.each(["SIGINT", "SIGTERM"] as const)(
  "handles a second %s, which would end the drain",
  async (signal) => {
    const shutdown = waitForShutdownSignal();
    const expectedListeners = process.listeners(signal);

    process.emit(signal, signal);
    await shutdown;

    expect(process.listeners(signal)).toEqual(expectedListeners);
  },
);
