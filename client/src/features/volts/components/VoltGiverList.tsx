import type { RideVolts } from "@kickwatt/core/schemas/volt";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Zap from "lucide-react-native/icons/zap";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { getErrorMessage } from "../../../api/errorMessages";
import { flattenPages } from "../../../api/paging";
import { EmptyState } from "../../../components/EmptyState";
import { Notice } from "../../../components/Notice";
import { Skeleton } from "../../../components/Skeleton";
import { useRider } from "../../../services/useRider";
import { useIsOnline } from "../../../hooks/useIsOnline";
import type { useVoltGivers } from "../api/voltGivers";
import { VoltGiverRow } from "./VoltGiverRow";

const MAX_WINDOW_FRACTION = 0.55;
const SKELETON_ROW_HEIGHT = 48;
const DEFAULT_SKELETON_ROW_COUNT = 3;
const MAX_SKELETON_ROW_COUNT = 8;

interface VoltGiverListProps {
  query: ReturnType<typeof useVoltGivers>;
  /** Undefined until the ride is known. */
  volts: RideVolts | undefined;
}

/** Every giver but the rider. A FlatList, because the sheet takes its height from the rows and a FlashList has none. */
export function VoltGiverList({ query, volts }: VoltGiverListProps) {
  const { t } = useTranslation(["volts", "common"]);
  const { profileId } = useRider();
  const isOnline = useIsOnline();
  const { height: windowHeight } = useWindowDimensions();
  const givers = flattenPages(query.data).filter((giver) => giver.id !== profileId);

  function renderPlaceholder() {
    if (!query.isPending) {
      return volts?.voltCount === 0 ? <EmptyState icon={Zap} tone="volt" title={t("noneYet")} /> : null;
    }
    // One block for each expected row keeps the sheet's height when the rows arrive.
    const rowCount = volts ? volts.voltCount - (volts.hasVolted ? 1 : 0) : DEFAULT_SKELETON_ROW_COUNT;
    const length = Math.min(rowCount, MAX_SKELETON_ROW_COUNT);
    return <Skeleton heights={Array.from({ length }, () => SKELETON_ROW_HEIGHT)} />;
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <ActivityIndicator />;
    if (!query.isError) return null;
    if (!isOnline) return <Notice icon={CloudOff} tone="onSurfaceVariant" message={t("giversOffline")} />;
    const retryRequest = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return (
      <Notice
        icon={CloudOff}
        tone="onSurfaceVariant"
        message={getErrorMessage(query.error)}
        action={{ label: t("common:retry"), onPress: retryRequest }}
      />
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) void query.fetchNextPage();
  }

  return (
    <FlatList
      aria-label={t("givers")}
      data={givers}
      keyExtractor={(giver) => giver.id}
      renderItem={({ item }) => <VoltGiverRow giver={item} />}
      onEndReached={loadNextPage}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      style={{ flexGrow: 0, maxHeight: windowHeight * MAX_WINDOW_FRACTION }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16, gap: 8 }}
    />
  );
}
