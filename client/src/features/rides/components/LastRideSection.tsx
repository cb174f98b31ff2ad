import { router } from "expo-router";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { ListRow } from "../../../components/ListRow";
import { SectionHeader } from "../../../components/SectionHeader";
import { Skeleton } from "../../../components/Skeleton";
import { useOwnRides } from "../hooks/useOwnRides";
import { RideRow } from "./RideRow";

export function LastRideSection() {
  const { t } = useTranslation("rides");
  const { rides, query } = useOwnRides();
  const [lastRide] = rides;
  return (
    <>
      <SectionHeader
        title={t("lastRide")}
        action={{ label: t("allRides"), onPress: () => router.push("/rides") }}
      />
      {lastRide && <RideRow ride={lastRide} />}
      {!lastRide && query.isPending && <Skeleton heights={[100]} />}
      {!lastRide && !query.isPending && (
        <Card>
          <ListRow
            leading={<HexagonIcon icon={Route} size={48} />}
            title={t("empty.title")}
            subtitle={t("empty.message")}
          />
        </Card>
      )}
    </>
  );
}
