// SCAFFOLD(activity)

export function ActivityEffects() {
  return null;
}
