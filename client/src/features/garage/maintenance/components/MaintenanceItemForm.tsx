import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_INTERVAL_DAYS, MAX_INTERVAL_KM, type MaintenanceItem } from "@kickwatt/core/schemas/maintenance";
import { MAX_SERVICE_KIND_LENGTH } from "@kickwatt/core/schemas/serviceEntry";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { pickDirtyFields } from "../../../../api/pickDirtyFields";
import { Button } from "../../../../components/Button";
import { ErrorNotice } from "../../../../components/ErrorNotice";
import { FormTextField } from "../../../../components/FormTextField";
import { Notice } from "../../../../components/Notice";
import { ScrollContent } from "../../../../components/ScrollContent";
import { UnsavedChangesGuard } from "../../../../components/UnsavedChangesGuard";
import { useFormatters } from "../../../../services/useFormatters";
import { AmountField } from "../../components/AmountField";
import { useKilometreFormatters } from "../../hooks/useKilometreFormatters";
import { useAddCustomItem, useUpdateMaintenanceItem } from "../api/maintenanceItems";
import { createItemFormSchema } from "../core/itemForm";

interface MaintenanceItemFormProps {
  scooterId: string;
  /** Undefined for a new custom item. */
  item: MaintenanceItem | undefined;
}

export function MaintenanceItemForm({ scooterId, item }: MaintenanceItemFormProps) {
  const { t } = useTranslation(["maintenance", "common"]);
  const { units, formatNumber } = useFormatters();
  const { convertKilometres, formatKilometresInput } = useKilometreFormatters();
  const addItem = useAddCustomItem(scooterId);
  const updateItem = useUpdateMaintenanceItem();
  const saveItem = item ? updateItem : addItem;
  const isCustom = !item || item.kind === "custom";
  const maxDistance = formatNumber(Math.floor(convertKilometres(MAX_INTERVAL_KM)));
  const form = useForm({
    resolver: zodResolver(createItemFormSchema({ units, isCustom })),
    defaultValues: {
      name: item?.name ?? "",
      intervalKm: item?.intervalKm ? formatKilometresInput(item.intervalKm) : "",
      intervalDays: item?.intervalDays?.toString() ?? "",
    },
  });
  const { isDirty, dirtyFields, isSubmitted } = form.formState;

  // The error for two blank intervals is shown on intervalKm, so typing days must validate that field again.
  const intervalDays = useWatch({ control: form.control, name: "intervalDays" });
  const { trigger } = form;
  useEffect(() => {
    if (isSubmitted) void trigger("intervalKm");
  }, [intervalDays, isSubmitted, trigger]);

  const submitForm = form.handleSubmit((request) => {
    if (item) updateItem.mutate({ id: item.id, ...pickDirtyFields(request, dirtyFields) });
    else addItem.mutate(request);
  });

  return (
    <ScrollContent gap={16}>
      {isCustom && (
        <FormTextField
          control={form.control}
          name="name"
          label={t("itemForm.name")}
          placeholder={t("itemForm.namePlaceholder")}
          invalidMessage={t("textInvalid", { max: MAX_SERVICE_KIND_LENGTH })}
        />
      )}
      <AmountField
        control={form.control}
        name="intervalKm"
        label={t("itemForm.distance")}
        invalidMessage={t("itemForm.distanceInvalid", { max: `${maxDistance} ${units}` })}
        unit={units}
      />
      <AmountField
        control={form.control}
        name="intervalDays"
        label={t("itemForm.days")}
        invalidMessage={t("itemForm.daysInvalid", { max: formatNumber(MAX_INTERVAL_DAYS) })}
        unit={t("itemForm.daysUnit")}
        inputMode="numeric"
      />
      <Notice icon={BellRing} tone="onSurfaceVariant" message={t("itemForm.explanation")} />
      <ErrorNotice error={saveItem.error} />
      <Button
        label={t("common:save")}
        onPress={submitForm}
        isLoading={saveItem.isPending}
        className="mt-auto"
      />
      <UnsavedChangesGuard hasChanges={isDirty} isSaved={saveItem.isSuccess} />
    </ScrollContent>
  );
}
