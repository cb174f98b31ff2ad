import type { Scooter } from "@kickwatt/core/schemas/scooter";
import type { CostTotal, ServiceEntry } from "@kickwatt/core/schemas/serviceEntry";
import { router } from "expo-router";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { flattenPages } from "../../../../api/paging";
import { Button } from "../../../../components/Button";
import { Card } from "../../../../components/Card";
import { EmptyState } from "../../../../components/EmptyState";
import { PagedList } from "../../../../components/PagedList";
import { Skeleton } from "../../../../components/Skeleton";
import { Stat } from "../../../../components/Stat";
import { useServiceLog } from "../api/serviceEntries";
import { useMaintenanceTexts } from "../hooks/useMaintenanceTexts";
import { ServiceEntryCard } from "./ServiceEntryCard";
import { ServiceEntrySheet } from "./ServiceEntrySheet";

function CostTotalsCard({ costTotals }: { costTotals: CostTotal[] }) {
  const { t } = useTranslation("maintenance");
  const { formatCost } = useMaintenanceTexts();
  return (
    <Card className="mb-3 flex-row flex-wrap gap-x-8 gap-y-3">
      {costTotals.map(({ currency, costCents, entryCount }) => (
        <Stat
          key={currency}
          value={formatCost(costCents, currency)}
          label={t("log.total", { count: entryCount })}
        />
      ))}
    </Card>
  );
}

export function ServiceLogTab({ scooter }: { scooter: Scooter }) {
  const { t } = useTranslation("maintenance");
  const query = useServiceLog(scooter.id);
  const [openEntry, setOpenEntry] = useState<ServiceEntry | null>(null);
  const entries = flattenPages(query.data);
  const costTotals = query.data?.pages[0]?.costTotals ?? [];
  const addAction = {
    icon: Plus,
    label: t("log.add"),
    onPress: () => router.push({ pathname: "/service-entry", params: { scooterId: scooter.id } }),
  };

  return (
    <View className="flex-1">
      <PagedList
        query={query}
        items={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={(entry) => <ServiceEntryCard entry={entry} onPress={() => setOpenEntry(entry)} />}
        header={
          <>
            {costTotals.length > 0 && <CostTotalsCard costTotals={costTotals} />}
            {scooter.active && entries.length > 0 && <Button {...addAction} className="mb-3" />}
          </>
        }
        skeleton={<Skeleton heights={[52, 72, 72, 72]} />}
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title={t("log.emptyTitle")}
            message={t("log.emptyMessage")}
            action={scooter.active ? addAction : undefined}
          />
        }
      />
      {openEntry && (
        <ServiceEntrySheet
          entry={openEntry}
          isReadOnly={!scooter.active}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </View>
  );
}
