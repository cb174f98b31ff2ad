// SCAFFOLD(rankings)
/** The cells that the rider has unlocked, also offline. Null until they have loaded once. */
export function useUnlockedCellIds(): ReadonlySet<string> | null {
  return null;
}
