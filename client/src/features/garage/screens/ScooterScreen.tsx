import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { router, useLocalSearchParams } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState, type ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { MissingRecordScreen } from "../../../components/MissingRecordScreen";
import { navigateBack } from "../../../components/navigateBack";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { DocumentsTab } from "../documents/components/DocumentsTab";
import { MaintenanceTab } from "../maintenance/components/MaintenanceTab";
import { ServiceLogTab } from "../maintenance/components/ServiceLogTab";
import { WarrantyTab } from "../maintenance/components/WarrantyTab";
import { useRemoveScooter, useScooters } from "../api/scooters";
import { DiscountCodesTab } from "../components/DiscountCodesTab";
import { ReadOnlyNotice } from "../components/ReadOnlyNotice";
import { ScooterMenuSheet } from "../components/ScooterMenuSheet";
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
  const removeScooter = useRemoveScooter();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // A removed scooter stays on screen until the screen has closed.
  const scooter = query.data?.find(({ id }) => id === params.id) ?? removeScooter.variables;
  if (!scooter) {
    return <MissingRecordScreen title={t("scooterTitle")} query={query} notFoundTitle={t("notFound")} />;
  }

  function closeScreen() {
    setIsMenuOpen(false);
    navigateBack();
  }

  const selectedTab = SCOOTER_TABS.find((tab) => tab === params.tab) ?? "maintenance";
  const TabContent = TAB_COMPONENTS[selectedTab];
  return (
    <Screen>
      <ScreenHeader title={getScooterNames(scooter).title}>
        <IconButton
          color="onSurface"
          icon={Ellipsis}
          accessibilityLabel={t("menu.label")}
          onPress={() => setIsMenuOpen(true)}
        />
      </ScreenHeader>
      <View className="gap-3 bg-surface px-4 pb-1 pt-3">
        <View className="flex-row">
          <ScooterSummary scooter={scooter} {...getModelNames(scooter.model)} />
        </View>
        {!scooter.active && <ReadOnlyNotice message={t("readOnly.scooterMessage")} />}
      </View>
      <ScooterTabBar selectedTab={selectedTab} onSelect={(tab) => router.setParams({ tab })} />
      <TabContent key={scooter.id} scooter={scooter} />
      {isMenuOpen && (
        <ScooterMenuSheet
          scooter={scooter}
          onRemove={() => removeScooter.mutate(scooter, { onSuccess: closeScreen })}
          removal={removeScooter}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
