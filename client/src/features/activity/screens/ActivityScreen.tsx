import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { flattenPages } from "../../../api/paging";
import { EmptyState } from "../../../components/EmptyState";
import { PagedList } from "../../../components/PagedList";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Skeleton } from "../../../components/Skeleton";
import { VoltsSheet } from "../../volts/components/VoltsSheet";
import { useActivityList } from "../api/activity";
import { ActivityItemEntry } from "../components/ActivityItemEntry";
import { NotificationPrompt } from "../components/NotificationPrompt";
import { SectionCardRow } from "../components/SectionCardRow";
import { createActivityRows } from "../core/activityRows";
import { useReadMarker } from "../hooks/useReadMarker";

export function ActivityScreen() {
  const { t } = useTranslation("activity");
  const query = useActivityList();
  const items = flattenPages(query.data);
  const readUntil = useReadMarker(items[0]?.occurredAt);
  const [voltsRideId, setVoltsRideId] = useState<string | null>(null);

  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <PagedList
        query={query}
        items={createActivityRows(items, readUntil)}
        keyExtractor={({ item }) => `${item.kind}:${item.id}`}
        getItemType={({ item }) => item.kind}
        gap={0}
        header={items.length > 0 && <NotificationPrompt />}
        renderItem={(row) => (
          <SectionCardRow row={row}>
            <ActivityItemEntry row={row} onShowVolts={setVoltsRideId} />
          </SectionCardRow>
        )}
        skeleton={<Skeleton heights={[160, 300]} />}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t("empty.title")}
            message={t("empty.message")}
            action={{ label: t("empty.action"), icon: UserPlus, onPress: () => router.push("/find-riders") }}
          />
        }
      />
      {voltsRideId !== null && <VoltsSheet rideId={voltsRideId} onClose={() => setVoltsRideId(null)} />}
    </Screen>
  );
}
