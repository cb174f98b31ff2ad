export type HapticEffect = "selection" | "volt" | "success" | "pause" | "resume" | "alert";

export interface Haptics {
  /** "pause", "resume" and "alert" also play with the screen off. */
  playEffect(effect: HapticEffect): Promise<void>;
}
