// SCAFFOLD(garage)

export function MaintenanceEffects() {
  return null;
}
