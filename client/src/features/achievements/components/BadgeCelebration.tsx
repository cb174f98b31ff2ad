// SCAFFOLD(activity)

export function BadgeCelebration() {
  return null;
}
