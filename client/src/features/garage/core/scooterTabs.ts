export const SCOOTER_TABS = ["maintenance", "serviceLog", "warranty", "discountCodes", "documents"] as const;
export type ScooterTab = (typeof SCOOTER_TABS)[number];

/** Without tab, the Scooter page opens on Maintenance. */
export function getScooterPath(scooterId: string, tab?: ScooterTab): string {
  return tab ? `/scooters/${scooterId}?tab=${tab}` : `/scooters/${scooterId}`;
}
