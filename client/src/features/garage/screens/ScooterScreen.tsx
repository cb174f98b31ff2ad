import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { router, useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { MissingRecordScreen } from "../../../components/MissingRecordScreen";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { DocumentsTab } from "../documents/components/DocumentsTab";
import { MaintenanceTab } from "../maintenance/components/MaintenanceTab";
import { ServiceLogTab } from "../maintenance/components/ServiceLogTab";
import { WarrantyTab } from "../maintenance/components/WarrantyTab";
import { useScooters } from "../api/scooters";
import { DiscountCodesTab } from "../components/DiscountCodesTab";
import { ReadOnlyNotice } from "../components/ReadOnlyNotice";
import { ScooterActions } from "../components/ScooterActions";
import { ScooterSummary } from "../components/ScooterSummary";
import { ScooterTabBar } from "../components/ScooterTabBar";
import { useScooterNames } from "../hooks/useScooterNames";
import { SCOOTER_TABS, type ScooterTab } from "../core/scooterTabs";

const TAB_COMPONENTS: Record<ScooterTab, ComponentType<{ scooter: Scooter }>> = {
  maintenance: MaintenanceTab,
  serviceLog: ServiceLogTab,
  warranty: WarrantyTab,
  discountCodes: DiscountCodesTab,
  documents: DocumentsTab,
};

export function ScooterScreen() {
  const { t } = useTranslation("garage");
  const { getModelNames, getScooterNames } = useScooterNames();
  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const query = useScooters();
  const scooter = query.data?.find(({ id }) => id === params.id);
  if (!scooter) {
    return <MissingRecordScreen title={t("scooterTitle")} query={query} notFoundTitle={t("notFound")} />;
  }

  const selectedTab = SCOOTER_TABS.find((tab) => tab === params.tab) ?? "maintenance";
  const TabContent = TAB_COMPONENTS[selectedTab];
  return (
    <Screen>
      <ScreenHeader title={getScooterNames(scooter).title}>
        <ScooterActions scooter={scooter} />
      </ScreenHeader>
      <View className="gap-3 px-4 pb-3 pt-4">
        <Card className="flex-row">
          <ScooterSummary scooter={scooter} {...getModelNames(scooter.model)} />
        </Card>
        {!scooter.active && <ReadOnlyNotice message={t("readOnly.scooterMessage")} />}
      </View>
      <ScooterTabBar selectedTab={selectedTab} onSelect={(tab) => router.setParams({ tab })} />
      <TabContent key={scooter.id} scooter={scooter} />
    </Screen>
  );
}
