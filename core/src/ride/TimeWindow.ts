/** Timestamps jitter, so five intervals at 1 Hz may span 4.98 s. */
const JITTER_TOLERANCE_MS = 100;

/** Holds the fewest most recent entries that span durationMs. */
export class TimeWindow<Entry extends { t: number }> {
  readonly entries: Entry[] = [];

  constructor(private readonly durationMs: number) {}

  addEntry(entry: Entry): void {
    this.entries.push(entry);
    while (this.spansDuration(this.entries[1])) this.entries.shift();
  }

  clearEntries(): void {
    this.entries.length = 0;
  }

  isFull(): boolean {
    return this.spansDuration(this.entries[0]);
  }

  private spansDuration(start: Entry | undefined): boolean {
    const end = this.entries[this.entries.length - 1];
    return (
      start !== undefined && end !== undefined && end.t - start.t >= this.durationMs - JITTER_TOLERANCE_MS
    );
  }
}
