import {
  DEFAULT_INTERVALS,
  isDefaultInterval,
  type StandardKind,
} from "@kickwatt/core/maintenance/defaultIntervals";
import type { MaintenanceItem } from "@kickwatt/core/schemas/maintenance";
import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { ChipButton } from "../../../../components/Chip";
import { ConfirmSheet } from "../../../../components/ConfirmSheet";
import { showErrorToast } from "../../../../components/showToast";
import { useFormatters } from "../../../../services/useFormatters";
import { useIsPro } from "../../../../services/pro/useIsPro";
import { openPaywall } from "../../../../services/pro/openPaywall";
import { useKilometreFormatters } from "../../hooks/useKilometreFormatters";
import { useDeleteMaintenanceItem, useUpdateMaintenanceItem } from "../api/maintenanceItems";

function EditItemChip({ item }: { item: MaintenanceItem }) {
  const { t } = useTranslation("maintenance");
  const isPro = useIsPro();
  const label = t(item.kind === "custom" ? "item.edit" : "item.changeInterval");
  if (!isPro) {
    return (
      <ChipButton icon={Lock} tone="volt" label={label} onPress={() => openPaywall("customMaintenance")} />
    );
  }

  const params = { scooterId: item.scooterId, itemId: item.id };
  return (
    <ChipButton
      icon={Pencil}
      label={label}
      onPress={() => router.push({ pathname: "/maintenance-item", params })}
    />
  );
}

function RestoreDefaultChip({ item, kind }: { item: MaintenanceItem; kind: StandardKind }) {
  const { t } = useTranslation("maintenance");
  const updateItem = useUpdateMaintenanceItem();
  if (isDefaultInterval(kind, item)) return null;
  return (
    <ChipButton
      icon={RotateCcw}
      tone="onSurface"
      label={t("item.restoreDefault")}
      onPress={() =>
        updateItem.mutate({ id: item.id, ...DEFAULT_INTERVALS[kind] }, { onError: showErrorToast })
      }
      isDisabled={updateItem.isPending}
    />
  );
}

function DeleteItemSheet({ item, onClose }: { item: MaintenanceItem; onClose: () => void }) {
  const { t } = useTranslation("maintenance");
  const deleteItem = useDeleteMaintenanceItem(item.id);
  return (
    <ConfirmSheet
      title={t("item.deleteTitle", { name: item.name })}
      message={t("item.deleteMessage")}
      confirmLabel={t("item.deleteConfirm")}
      onConfirm={() => deleteItem.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
      mutation={deleteItem}
    />
  );
}

export function MaintenanceItemDetails({ item, isReadOnly }: { item: MaintenanceItem; isReadOnly: boolean }) {
  const { t } = useTranslation(["maintenance", "common"]);
  const { formatDate } = useFormatters();
  const { formatKilometres } = useKilometreFormatters();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { kind } = item;

  return (
    <View className="-mb-1 gap-1 border-t border-outline pt-3">
      {kind !== "custom" && <AppText>{t(`instructions.${kind}`)}</AppText>}
      <AppText variant="caption">
        {t("item.countingSince", {
          date: formatDate(item.lastDoneDate),
          distance: formatKilometres(item.lastDoneKm),
        })}
      </AppText>
      <View className="flex-row flex-wrap gap-x-2">
        {!isReadOnly && <EditItemChip item={item} />}
        {!isReadOnly && kind !== "custom" && <RestoreDefaultChip item={item} kind={kind} />}
        {kind === "custom" && (
          <ChipButton
            icon={Trash}
            tone="error"
            label={t("common:delete")}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        )}
      </View>
      {isDeleteSheetOpen && <DeleteItemSheet item={item} onClose={() => setIsDeleteSheetOpen(false)} />}
    </View>
  );
}
