import type { ServiceEntry } from "@kickwatt/core/schemas/serviceEntry";
import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Confirmation } from "../../../../components/ConfirmSheet";
import { ListRow } from "../../../../components/ListRow";
import { Notice } from "../../../../components/Notice";
import { Sheet } from "../../../../components/Sheet";
import { useMaintenanceItems } from "../api/maintenanceItems";
import { useDeleteServiceEntry } from "../api/serviceEntries";
import { useMaintenanceTexts } from "../hooks/useMaintenanceTexts";

function DeleteEntryStep({ entry, onClose }: { entry: ServiceEntry; onClose: () => void }) {
  const { t } = useTranslation("maintenance");
  const { getKindName } = useMaintenanceTexts();
  const deleteEntry = useDeleteServiceEntry();
  const isLastService = useMaintenanceItems(entry.scooterId).data?.some(
    ({ name, kind, lastDoneDate }) =>
      (name ?? kind).toLowerCase() === entry.kind.toLowerCase() && lastDoneDate === entry.date,
  );
  return (
    <Confirmation
      message={t(isLastService ? "log.deleteLastServiceMessage" : "log.deleteMessage", {
        name: getKindName(entry.kind),
      })}
      confirmLabel={t("log.deleteConfirm")}
      onConfirm={() => deleteEntry.mutate(entry.id, { onSuccess: onClose })}
      onCancel={onClose}
      mutation={deleteEntry}
    />
  );
}

interface ServiceEntrySheetProps {
  entry: ServiceEntry;
  isReadOnly: boolean;
  onClose: () => void;
}

/** An entry's details, with Edit and Delete. */
export function ServiceEntrySheet({ entry, isReadOnly, onClose }: ServiceEntrySheetProps) {
  const { t } = useTranslation(["maintenance", "common", "garage"]);
  const { getKindName, formatEntrySummary } = useMaintenanceTexts();
  const [isDeleting, setIsDeleting] = useState(false);

  function openEntryForm() {
    onClose();
    router.push({ pathname: "/service-entry", params: { scooterId: entry.scooterId, entryId: entry.id } });
  }

  if (isDeleting) {
    return (
      <Sheet title={t("log.deleteTitle")} onClose={onClose}>
        <DeleteEntryStep entry={entry} onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={getKindName(entry.kind)} onClose={onClose}>
      <AppText color="onSurfaceVariant">{formatEntrySummary(entry)}</AppText>
      {entry.note !== "" && <AppText selectable>{entry.note}</AppText>}
      {isReadOnly && <Notice icon={Lock} tone="volt" message={t("garage:readOnly.scooterMessage")} />}
      <View className="border-t border-outline pt-2">
        {!isReadOnly && <ListRow icon={Pencil} title={t("log.edit")} onPress={openEntryForm} />}
        <ListRow icon={Trash} title={t("common:delete")} onPress={() => setIsDeleting(true)} isDestructive />
      </View>
    </Sheet>
  );
}
