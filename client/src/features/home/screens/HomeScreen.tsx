import { HexagonIcon } from "../../../components/HexagonIcon";
import { QueryContent } from "../../../components/QueryContent";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { Skeleton } from "../../../components/Skeleton";
import { useRider } from "../../../services/useRider";
import { AlmostThereSection } from "../../achievements/components/AlmostThereSection";
import { ActivityBell } from "../../activity/components/ActivityBell";
import { useScooters } from "../../garage/api/scooters";
import { LastRideSection } from "../../rides/components/LastRideSection";
import { SeasonCard } from "../../rankings/seasons/components/SeasonCard";
import { StartRideCard } from "../components/StartRideCard";

export function HomeScreen() {
  const { queryClient } = useRider();
  const scootersQuery = useScooters();
  return (
    <Screen>
      <ScreenHeader navigation="none" title="Kickwatt" leading={<HexagonIcon size={34} />}>
        <ActivityBell />
      </ScreenHeader>
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <QueryContent query={scootersQuery} skeleton={<Skeleton heights={[150]} />}>
          {() => <StartRideCard />}
        </QueryContent>
        <SeasonCard />
        <LastRideSection />
        <AlmostThereSection />
      </ScrollContent>
    </Screen>
  );
}
