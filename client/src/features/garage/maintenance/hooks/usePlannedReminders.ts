import type { MaintenanceItem } from "@kickwatt/core/schemas/maintenance";
import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../../services/useFormatters";
import { useScooters } from "../../api/scooters";
import { useScooterNames } from "../../hooks/useScooterNames";
import { getScooterPath } from "../../core/scooterTabs";
import { useAllMaintenanceItems } from "../api/maintenanceItems";
import type { PlannedReminder } from "../core/reminderChanges";
import { getItemReminderTimeMs, getWarrantyReminderTiming } from "../core/reminderTimes";
import { useMaintenanceTexts } from "./useMaintenanceTexts";

/** The reminders that the rider's active scooters need. Null until the whole garage is loaded. */
export function usePlannedReminders(): PlannedReminder[] | null {
  const { t } = useTranslation("maintenance");
  const { getScooterNames } = useScooterNames();
  const { formatDate } = useFormatters();
  const { getItemName } = useMaintenanceTexts();
  const scooters = useScooters().data;
  const items = useAllMaintenanceItems(scooters?.map(({ id }) => id) ?? []);

  return useMemo(() => {
    if (!scooters || !items) return null;
    const nowMs = Date.now();

    function planItemReminder(scooter: Scooter, item: MaintenanceItem): PlannedReminder | null {
      const fireAtMs = getItemReminderTimeMs(item, nowMs);
      if (fireAtMs === null) return null;
      return {
        // An id fires once, so it changes whenever the item can become due again.
        id: ["maintenance", item.id, item.lastDoneAt, item.intervalKm, item.intervalDays].join("/"),
        title: t("dueLabel", { count: 1, name: getItemName(item) }),
        body: t("reminders.itemBody", { scooter: getScooterNames(scooter).title }),
        fireAtMs,
        path: getScooterPath(scooter.id),
      };
    }

    function planWarrantyReminder(scooter: Scooter): PlannedReminder | null {
      if (scooter.warrantyEnd === null) return null;
      const timing = getWarrantyReminderTiming(scooter.warrantyEnd, nowMs);
      if (timing === null) return null;
      return {
        id: ["warranty", scooter.id, scooter.warrantyEnd].join("/"),
        title: t("reminders.warrantyTitle", { count: timing.remainingDays }),
        body: t("reminders.warrantyBody", {
          scooter: getScooterNames(scooter).title,
          date: formatDate(scooter.warrantyEnd),
        }),
        fireAtMs: timing.fireAtMs,
        // A rider who enters an imminent end date needs no reminder of it.
        isSkippedWhenLate: true,
        path: getScooterPath(scooter.id, "warranty"),
      };
    }

    return scooters
      .filter((scooter) => scooter.active)
      .flatMap((scooter) => [
        planWarrantyReminder(scooter),
        ...items
          .filter((item) => item.scooterId === scooter.id)
          .map((item) => planItemReminder(scooter, item)),
      ])
      .filter((reminder) => reminder !== null);
  }, [scooters, items, t, formatDate, getItemName, getScooterNames]);
}
