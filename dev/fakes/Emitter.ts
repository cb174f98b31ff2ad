export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  /** Returns the unsubscribe function. */
  addListener(listener: (event: Event) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitEvent(event: Event): void {
    for (const listener of this.listeners) listener(event);
  }
}
