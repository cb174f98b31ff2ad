import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { PagedList } from "../../../components/PagedList";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Skeleton } from "../../../components/Skeleton";
import { useUploadQueue } from "../../upload/hooks/useUploadQueue";
import { HistoryWindowNote } from "../components/HistoryWindowNote";
import { NoRidesState } from "../components/NoRidesState";
import { RideRow } from "../components/RideRow";
import { STATUS_APPEARANCES } from "../components/UploadStatusChip";
import { WeekHeader } from "../components/WeekHeader";
import { groupRidesByWeek } from "../core/rideHistory";
import { useOwnRides } from "../hooks/useOwnRides";

export function RidesScreen() {
  const { t } = useTranslation("rides");
  const uploadQueue = useUploadQueue();
  const { rides, serverRidesById, loadedUntilMs, historyStartMs, query } = useOwnRides();
  const items = useMemo(
    () => groupRidesByWeek(rides, loadedUntilMs, historyStartMs).flatMap((week) => [week, ...week.rides]),
    [rides, loadedUntilMs, historyStartMs],
  );
  const pendingCount = rides.filter(
    (ride) => ride.status === "pending" && !ride.isUploadingFromOtherDevice,
  ).length;

  return (
    <Screen>
      <ScreenHeader title={t("list.title")} />
      <PagedList
        query={query}
        items={items}
        keyExtractor={(item) => ("rides" in item ? String(item.startMs) : item.id)}
        getItemType={(item) => ("rides" in item ? "week" : "ride")}
        renderItem={(item) =>
          "rides" in item ? (
            <WeekHeader week={item} />
          ) : (
            <RideRow ride={item} serverRide={serverRidesById.get(item.id) ?? null} />
          )
        }
        skeleton={<Skeleton heights={[44, 116, 116, 116, 116]} />}
        emptyState={<NoRidesState />}
        header={
          pendingCount > 0 && (
            <Notice
              {...STATUS_APPEARANCES.pending}
              className="mb-3"
              message={t("list.pendingCount", { count: pendingCount })}
              action={{ label: t("retryNow"), onPress: () => uploadQueue.retryNow() }}
            />
          )
        }
        footer={<HistoryWindowNote />}
      />
    </Screen>
  );
}
