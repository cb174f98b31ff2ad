export interface MotionService {
  /** accelMag is in m/s², gravity included. Android sends nothing in the background. Returns the unsubscribe function. */
  onAcceleration(listener: (accelMag: number) => void): () => void;
}
