import { zodResolver } from "@hookform/resolvers/zod";
import {
  CENTS_PER_UNIT,
  MAX_NOTE_LENGTH,
  MAX_SERVICE_KIND_LENGTH,
  type ServiceEntry,
} from "@kickwatt/core/schemas/serviceEntry";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { pickDirtyFields } from "../../../../api/pickDirtyFields";
import { Button } from "../../../../components/Button";
import { ErrorNotice } from "../../../../components/ErrorNotice";
import { FormTextField } from "../../../../components/FormTextField";
import { ScrollContent } from "../../../../components/ScrollContent";
import { UnsavedChangesGuard } from "../../../../components/UnsavedChangesGuard";
import { useFormatters } from "../../../../services/useFormatters";
import { useAddServiceEntry, useUpdateServiceEntry } from "../api/serviceEntries";
import { createEntryFormSchema } from "../core/serviceEntryForm";
import { useMaintenanceTexts } from "../hooks/useMaintenanceTexts";
import { useToday } from "../hooks/useToday";
import { CostFields } from "./CostFields";
import { DateField } from "./DateField";
import { KindSuggestions } from "./KindSuggestions";

interface ServiceEntryFormProps {
  scooterId: string;
  /** Undefined for a new entry. */
  entry: ServiceEntry | undefined;
  defaultCurrency: string;
}

export function ServiceEntryForm({ scooterId, entry, defaultCurrency }: ServiceEntryFormProps) {
  const { t } = useTranslation(["maintenance", "common"]);
  const { formatNumber } = useFormatters();
  const { getKindName } = useMaintenanceTexts();
  const today = useToday();
  const addEntry = useAddServiceEntry(scooterId);
  const updateEntry = useUpdateServiceEntry();
  const saveEntry = entry ? updateEntry : addEntry;
  const costCents = entry?.costCents ?? null;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createEntryFormSchema(getKindName, entry?.currency)),
    defaultValues: {
      kind: entry ? getKindName(entry.kind) : "",
      date: entry?.date ?? today,
      note: entry?.note ?? "",
      costCents: costCents === null ? "" : formatNumber(costCents / CENTS_PER_UNIT, 2),
      currency: entry?.currency ?? defaultCurrency,
    },
  });
  const { field: kindField } = useController({ control, name: "kind" });
  const { field: dateField } = useController({ control, name: "date" });
  const { isDirty, dirtyFields } = formState;

  const submitForm = handleSubmit((request) => {
    if (!entry) return addEntry.mutate(request);
    // An amount and its currency are one value.
    const isCostDirty = dirtyFields.costCents || dirtyFields.currency;
    const changes = pickDirtyFields(request, {
      ...dirtyFields,
      costCents: isCostDirty,
      currency: isCostDirty,
    });
    updateEntry.mutate({ id: entry.id, ...changes });
  });

  return (
    <ScrollContent gap={16}>
      <View className="-mb-2 gap-1">
        <FormTextField
          control={control}
          name="kind"
          label={t("entryForm.kind")}
          placeholder={t("entryForm.kindPlaceholder")}
          invalidMessage={t("textInvalid", { max: MAX_SERVICE_KIND_LENGTH })}
        />
        <KindSuggestions scooterId={scooterId} selectedName={kindField.value} onSelect={kindField.onChange} />
      </View>
      <DateField
        label={t("entryForm.date")}
        date={dateField.value}
        maximumDate={today}
        onChange={dateField.onChange}
      />
      <CostFields control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t("entryForm.note")}
        placeholder={t("entryForm.notePlaceholder")}
        invalidMessage={t("entryForm.noteInvalid", { max: formatNumber(MAX_NOTE_LENGTH) })}
        multiline
        contentStyle={{ minHeight: 96 }}
      />
      <ErrorNotice error={saveEntry.error} />
      <Button
        label={t("common:save")}
        onPress={submitForm}
        isLoading={saveEntry.isPending}
        className="mt-auto"
      />
      <UnsavedChangesGuard hasChanges={isDirty} isSaved={saveEntry.isSuccess} />
    </ScrollContent>
  );
}
