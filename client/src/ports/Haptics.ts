export type HapticEffect = "selection" | "volt" | "success" | "pause" | "resume" | "speedAlert";

export interface Haptics {
  playEffect(effect: HapticEffect): Promise<void>;
}
