export interface NetworkService {
  /** Calls listener with the current state and on every change. Returns the unsubscribe function. */
  onConnectionChange(listener: (isOnline: boolean) => void): () => void;
}
