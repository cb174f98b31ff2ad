import type { ActivityItem } from "@kickwatt/core/schemas/activity";

export interface ActivityRow {
  item: ActivityItem;
  section: "new" | "earlier";
  isFirstInSection: boolean;
  isLastInSection: boolean;
  /** True for the newest row that offers a given ride for "Volt back". */
  hasVoltBack: boolean;
}

/** Assigns items, newest first, to the sections New and Earlier. With readUntil unknown, no item is new. */
export function createActivityRows(items: ActivityItem[], readUntil: string | undefined): ActivityRow[] {
  const readUntilMs = readUntil === undefined ? Infinity : Date.parse(readUntil);
  const newItemCount = items.filter((item) => Date.parse(item.occurredAt) > readUntilMs).length;
  const voltBackRideIds = items.map((item) => (item.kind === "volts" ? item.latestRide?.id : undefined));
  return items.map((item, index) => ({
    item,
    section: index < newItemCount ? "new" : "earlier",
    isFirstInSection: index === 0 || index === newItemCount,
    isLastInSection: index === newItemCount - 1 || index === items.length - 1,
    hasVoltBack:
      voltBackRideIds[index] !== undefined && voltBackRideIds.indexOf(voltBackRideIds[index]) === index,
  }));
}
