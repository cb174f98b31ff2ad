import { computeWarrantyStatus, WARRANTY_REMINDER_DAYS } from "@kickwatt/core/maintenance/warrantyStatus";
import { MAX_CALENDAR_DATE, MIN_CALENDAR_DATE } from "@kickwatt/core/schemas/calendarDate";
import type { Scooter } from "@kickwatt/core/schemas/scooter";
import Calendar from "lucide-react-native/icons/calendar";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../../components/Button";
import { ConfirmSheet } from "../../../../components/ConfirmSheet";
import { EmptyState } from "../../../../components/EmptyState";
import { ScrollContent } from "../../../../components/ScrollContent";
import { showErrorToast } from "../../../../components/showToast";
import { StaleDataNotice } from "../../../../components/StaleDataNotice";
import { useServices } from "../../../../services/useServices";
import { useScooters, useUpdateScooter } from "../../api/scooters";
import { useToday } from "../hooks/useToday";
import { RemindersOffNotice } from "./RemindersOffNotice";
import { WarrantyCard } from "./WarrantyCard";

function RemoveWarrantySheet({ scooterId, onClose }: { scooterId: string; onClose: () => void }) {
  const { t } = useTranslation("maintenance");
  const updateScooter = useUpdateScooter(scooterId);
  return (
    <ConfirmSheet
      title={t("warranty.removeTitle")}
      message={t("warranty.removeMessage")}
      confirmLabel={t("warranty.removeConfirm")}
      onConfirm={() => updateScooter.mutate({ warrantyEnd: null }, { onSuccess: onClose })}
      onCancel={onClose}
      mutation={updateScooter}
    />
  );
}

export function WarrantyTab({ scooter }: { scooter: Scooter }) {
  const { t } = useTranslation("maintenance");
  const { DatePicker } = useServices();
  const today = useToday();
  const scootersQuery = useScooters();
  const updateScooter = useUpdateScooter(scooter.id);
  const [openDialog, setOpenDialog] = useState<"datePicker" | "removal" | null>(null);
  const { warrantyEnd, active } = scooter;
  const closeDialog = () => setOpenDialog(null);
  const pickDateAction = { onPress: () => setOpenDialog("datePicker"), isLoading: updateScooter.isPending };

  function saveWarrantyEnd(date: string) {
    closeDialog();
    updateScooter.mutate({ warrantyEnd: date }, { onError: showErrorToast });
  }

  return (
    <ScrollContent onRefresh={scootersQuery.refetch}>
      <StaleDataNotice query={scootersQuery} />
      {warrantyEnd === null ? (
        <EmptyState
          icon={ShieldCheck}
          title={t("warranty.emptyTitle")}
          message={t("warranty.emptyMessage", { days: WARRANTY_REMINDER_DAYS })}
          action={active ? { ...pickDateAction, icon: Calendar, label: t("warranty.setDate") } : undefined}
        />
      ) : (
        <WarrantyCard warrantyEnd={warrantyEnd} isReadOnly={!active} />
      )}
      {warrantyEnd !== null && active && (
        <>
          <View className="flex-row gap-3">
            <Button
              {...pickDateAction}
              variant="secondary"
              label={t("warranty.changeDate")}
              className="flex-1"
            />
            <Button
              variant="secondary"
              label={t("warranty.remove")}
              onPress={() => setOpenDialog("removal")}
              className="flex-1"
            />
          </View>
          {computeWarrantyStatus(warrantyEnd, today).state === "covered" && <RemindersOffNotice />}
        </>
      )}

      {openDialog === "datePicker" && (
        <DatePicker
          title={t("warranty.endDate")}
          initialDate={warrantyEnd ?? today}
          minimumDate={MIN_CALENDAR_DATE}
          maximumDate={MAX_CALENDAR_DATE}
          onConfirm={saveWarrantyEnd}
          onCancel={closeDialog}
        />
      )}
      {openDialog === "removal" && <RemoveWarrantySheet scooterId={scooter.id} onClose={closeDialog} />}
    </ScrollContent>
  );
}
