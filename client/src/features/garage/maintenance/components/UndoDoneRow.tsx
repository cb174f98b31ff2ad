import type { MaintenanceItem } from "@kickwatt/core/schemas/maintenance";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Undo from "lucide-react-native/icons/undo-2";
import moment from "moment";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { ChipButton } from "../../../../components/Chip";
import { showErrorToast } from "../../../../components/showToast";
import { useTheme } from "../../../../theme/useTheme";
import { useDeleteServiceEntry } from "../api/serviceEntries";
import { useMaintenanceTexts } from "../hooks/useMaintenanceTexts";
import { useToday } from "../hooks/useToday";

/** Undoes "Mark as done" on the day itself. Later, the rider deletes the entry in the service log. */
export function UndoDoneRow({ item }: { item: MaintenanceItem }) {
  const { t } = useTranslation("maintenance");
  const { colors } = useTheme();
  const { getItemName } = useMaintenanceTexts();
  const today = useToday();
  const deleteEntry = useDeleteServiceEntry();
  const { undoableEntryId, lastDoneAt } = item;
  if (undoableEntryId === null || !moment(lastDoneAt).isSame(today, "day")) return null;

  return (
    <View className="-mb-2.5 flex-row items-center gap-2 border-t border-outline pt-1.5">
      <CircleCheck size={16} color={colors.primary} />
      <AppText variant="caption" className="flex-1">
        {t("item.doneToday")}
      </AppText>
      <ChipButton
        icon={Undo}
        tone="onSurface"
        label={t("item.undo")}
        accessibilityLabel={t("item.undoItem", { name: getItemName(item) })}
        onPress={() => deleteEntry.mutate(undoableEntryId, { onError: showErrorToast })}
        isDisabled={deleteEntry.isPending}
      />
    </View>
  );
}
