import { Semaphore } from "async-mutex";

/** Runs at most maxTaskCount tasks of one key at a time. Further tasks of that key wait in order. */
export class KeyedSemaphore {
  private readonly semaphores = new Map<string, Semaphore>();

  constructor(private readonly maxTaskCount: number) {}

  async runExclusive<Result>(key: string, runTask: () => Promise<Result>): Promise<Result> {
    const semaphore = this.semaphores.get(key) ?? new Semaphore(this.maxTaskCount);
    this.semaphores.set(key, semaphore);
    try {
      return await semaphore.runExclusive(runTask);
    } finally {
      if (this.semaphores.get(key)?.getValue() === this.maxTaskCount) this.semaphores.delete(key);
    }
  }
}
