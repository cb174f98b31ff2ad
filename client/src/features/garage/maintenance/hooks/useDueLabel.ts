import { computeMaintenanceStatus } from "@kickwatt/core/maintenance/maintenanceStatus";
import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { useTranslation } from "react-i18next";
import { useMaintenanceItems } from "../api/maintenanceItems";
import { useMaintenanceTexts } from "./useMaintenanceTexts";
import { useToday } from "./useToday";

/** "Brakes due" or "2 checks due". Null when nothing is known to be due, and for a read-only scooter. */
export function useDueLabel(scooter: Scooter): string | null {
  const { t } = useTranslation("maintenance");
  const { getItemName } = useMaintenanceTexts();
  const today = useToday();
  const items = useMaintenanceItems(scooter.id).data ?? [];
  const dueItems = items.filter((item) => computeMaintenanceStatus(item, today).isDue);

  const [firstItem] = dueItems;
  if (!firstItem || !scooter.active) return null;
  return t("dueLabel", { count: dueItems.length, name: getItemName(firstItem) });
}
