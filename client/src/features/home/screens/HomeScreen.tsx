import { HexagonIcon } from "../../../components/HexagonIcon";
import { QueryContent } from "../../../components/QueryContent";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { Skeleton } from "../../../components/Skeleton";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import { useRider } from "../../../services/useRider";
import { achievementKeys } from "../../achievements/api/achievements";
import { AlmostThereSection } from "../../achievements/components/AlmostThereSection";
import { ActivityBell } from "../../activity/components/ActivityBell";
import { scooterKeys, useScooters } from "../../garage/api/scooters";
import { rideKeys } from "../../rides/api/rideKeys";
import { LastRideSection } from "../../rides/components/LastRideSection";
import { SeasonCard } from "../../rankings/seasons/components/SeasonCard";
import { ShortcutHint } from "../components/ShortcutHint";
import { StartRideCard } from "../components/StartRideCard";
import { WeekCard } from "../components/WeekCard";

export function HomeScreen() {
  const { queryClient } = useRider();
  const scootersQuery = useScooters();
  // A ride on another phone changes all of these.
  useRefetchOnFocus(rideKeys.list);
  useRefetchOnFocus(scooterKeys.list);
  useRefetchOnFocus(achievementKeys.all);
  return (
    <Screen>
      <ScreenHeader navigation="none" title="Kickwatt" leading={<HexagonIcon size={34} />}>
        <ActivityBell />
      </ScreenHeader>
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <QueryContent query={scootersQuery} skeleton={<Skeleton heights={[150]} />}>
          {() => <StartRideCard />}
        </QueryContent>
        <WeekCard />
        <SeasonCard />
        <LastRideSection />
        <ShortcutHint />
        <AlmostThereSection />
      </ScrollContent>
    </Screen>
  );
}
