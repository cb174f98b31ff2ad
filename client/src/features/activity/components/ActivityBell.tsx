// SCAFFOLD(activity)

export function ActivityBell() {
  return null;
}
