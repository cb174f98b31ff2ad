import { router } from "expo-router";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { ListRow } from "../../../components/ListRow";
import { SectionHeader } from "../../../components/SectionHeader";
import { Skeleton } from "../../../components/Skeleton";
import { useEmptyHistory } from "../hooks/useEmptyHistory";
import { useOwnRides } from "../hooks/useOwnRides";
import { RideRow } from "./RideRow";

function NoRideCard() {
  const { t } = useTranslation("rides");
  const { title } = useEmptyHistory();
  return (
    <Card>
      <ListRow leading={<HexagonIcon icon={Route} size={48} />} title={title} subtitle={t("empty.message")} />
    </Card>
  );
}

export function LastRideSection() {
  const { t } = useTranslation("rides");
  const { rides, serverRidesById, query } = useOwnRides();
  const [lastRide] = rides;
  // "No rides yet" would be untrue for a rider whose rides could not be loaded.
  if (!lastRide && query.isLoadingError) return null;

  return (
    <>
      <SectionHeader
        title={t("lastRide")}
        action={{ label: t("allRides"), onPress: () => router.push("/rides") }}
      />
      {lastRide && (
        <RideRow ride={lastRide} serverRide={serverRidesById.get(lastRide.id) ?? null} isCompact />
      )}
      {!lastRide && query.isPending && <Skeleton heights={[100]} />}
      {!lastRide && !query.isPending && <NoRideCard />}
    </>
  );
}
