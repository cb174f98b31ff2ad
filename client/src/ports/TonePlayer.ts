export type Tone = "pause" | "resume" | "split" | "alert";

export interface TonePlayer {
  /** Plays with the screen off and in silent mode. Other audio goes on at a lower volume. */
  playTone(tone: Tone): Promise<void>;
}
