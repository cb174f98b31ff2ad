import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import ScooterIcon from "lucide-react-native/icons/scooter";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { QueryContent } from "../../../components/QueryContent";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { Skeleton } from "../../../components/Skeleton";
import { useRefreshScooters, useScooters } from "../api/scooters";
import { GarageScooterCard } from "../components/GarageScooterCard";
import { ProAddButton } from "../components/ProAddButton";
import { ReadOnlyNotice } from "../components/ReadOnlyNotice";

function openAddScooter(): void {
  router.push("/add-scooter");
}

function ScooterList({ scooters }: { scooters: Scooter[] }) {
  const { t } = useTranslation("garage");
  if (scooters.length === 0) {
    return (
      <EmptyState
        icon={ScooterIcon}
        title={t("empty.title")}
        message={t("empty.message")}
        action={{ icon: Plus, label: t("addScooter"), onPress: openAddScooter }}
      />
    );
  }
  return (
    <>
      {scooters.some((scooter) => !scooter.active) && (
        <ReadOnlyNotice message={t("readOnly.garageMessage")} />
      )}
      {scooters.map((scooter) => (
        <GarageScooterCard key={scooter.id} scooter={scooter} />
      ))}
      <ProAddButton feature="multipleScooters" label={t("addScooter")} onPress={openAddScooter} />
    </>
  );
}

export function GarageScreen() {
  const { t } = useTranslation("garage");
  const scootersQuery = useScooters();
  const refreshScooters = useRefreshScooters();
  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <ScrollContent onRefresh={refreshScooters}>
        <QueryContent query={scootersQuery} skeleton={<Skeleton heights={[150, 56]} />}>
          {(scooters) => <ScooterList scooters={scooters} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
