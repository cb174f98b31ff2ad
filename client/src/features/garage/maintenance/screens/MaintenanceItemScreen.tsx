import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { MissingRecordScreen } from "../../../../components/MissingRecordScreen";
import { Screen } from "../../../../components/Screen";
import { ScreenHeader } from "../../../../components/ScreenHeader";
import { useMaintenanceItems } from "../api/maintenanceItems";
import { MaintenanceItemForm } from "../components/MaintenanceItemForm";
import { useMaintenanceTexts } from "../hooks/useMaintenanceTexts";

/** Edits the item itemId, or adds a custom item without one. */
export function MaintenanceItemScreen() {
  const { t } = useTranslation("maintenance");
  const { getItemName } = useMaintenanceTexts();
  const { scooterId, itemId } = useLocalSearchParams<{ scooterId: string; itemId?: string }>();
  const query = useMaintenanceItems(scooterId);
  const item = query.data?.find(({ id }) => id === itemId);

  if (itemId && !item) {
    return (
      <MissingRecordScreen
        navigation="close"
        title={t("item.edit")}
        query={query}
        notFoundTitle={t("item.notFound")}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader navigation="close" title={item ? getItemName(item) : t("itemForm.addTitle")} />
      <MaintenanceItemForm scooterId={scooterId} item={item} />
    </Screen>
  );
}
