export type RideTileKind = "distance" | "elapsedTime" | "averageSpeed" | "topSpeed";

export const DEFAULT_RIDE_TILES: RideTileKind[] = ["distance", "elapsedTime", "averageSpeed", "topSpeed"];
