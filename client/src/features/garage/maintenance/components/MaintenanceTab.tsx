import { computeMaintenanceStatus } from "@kickwatt/core/maintenance/maintenanceStatus";
import { MAX_MAINTENANCE_ITEM_COUNT, type MaintenanceItem } from "@kickwatt/core/schemas/maintenance";
import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { QueryContent } from "../../../../components/QueryContent";
import { ScrollContent } from "../../../../components/ScrollContent";
import { Skeleton } from "../../../../components/Skeleton";
import { useRefreshScooters } from "../../api/scooters";
import { ProAddButton } from "../../components/ProAddButton";
import { useMaintenanceItems } from "../api/maintenanceItems";
import { useToday } from "../hooks/useToday";
import { MaintenanceItemCard } from "./MaintenanceItemCard";
import { RemindersOffNotice } from "./RemindersOffNotice";

/** Due items come first. The others keep their order, so that a card does not move as its bar fills. */
function ItemList({ scooter, items }: { scooter: Scooter; items: MaintenanceItem[] }) {
  const { t } = useTranslation("maintenance");
  const today = useToday();
  const cards = items
    .map((item) => ({ item, status: computeMaintenanceStatus(item, today) }))
    .sort((a, b) => Number(b.status.isDue) - Number(a.status.isDue));

  return (
    <>
      {cards.map(({ item, status }) => (
        <MaintenanceItemCard key={item.id} item={item} status={status} isReadOnly={!scooter.active} />
      ))}
      {scooter.active && <RemindersOffNotice />}
      {scooter.active && items.length < MAX_MAINTENANCE_ITEM_COUNT && (
        <ProAddButton
          feature="customMaintenance"
          label={t("item.add")}
          onPress={() => router.push({ pathname: "/maintenance-item", params: { scooterId: scooter.id } })}
        />
      )}
    </>
  );
}

export function MaintenanceTab({ scooter }: { scooter: Scooter }) {
  const itemsQuery = useMaintenanceItems(scooter.id);
  const refreshScooters = useRefreshScooters();
  return (
    <ScrollContent onRefresh={refreshScooters}>
      <QueryContent query={itemsQuery} skeleton={<Skeleton heights={[88, 88, 88, 88]} />}>
        {(items) => <ItemList scooter={scooter} items={items} />}
      </QueryContent>
    </ScrollContent>
  );
}
