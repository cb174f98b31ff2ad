// SCAFFOLD(speedometer)

/** The speed alert switch and limit, as rows for a Card or a Sheet. */
export function SpeedAlertControl() {
  return null;
}
