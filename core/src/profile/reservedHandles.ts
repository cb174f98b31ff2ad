const APP_NAME = "kickwatt";
const STAFF_NAMES = [
  "abuse",
  "admin",
  "administrator",
  "billing",
  "curator",
  "datenschutz",
  "help",
  "helpdesk",
  "hilfe",
  "kundendienst",
  "kundenservice",
  "moderation",
  "moderator",
  "official",
  "privacy",
  "root",
  "security",
  "staff",
  "support",
  "system",
  "team",
];

/** True for a handle that riders would take for the operator's. Underscores and digits do not change that: "admin_1". */
export function isReservedHandle(handle: string): boolean {
  const letters = handle.replace(/[_\d]/g, "");
  return letters.includes(APP_NAME) || STAFF_NAMES.includes(letters);
}
