import { zodResolver } from "@hookform/resolvers/zod";
import { STANDARD_KINDS } from "@kickwatt/core/maintenance/defaultIntervals";
import {
  CENTS_PER_UNIT,
  MAX_NOTE_LENGTH,
  MAX_SERVICE_KIND_LENGTH,
  type ServiceEntry,
} from "@kickwatt/core/schemas/serviceEntry";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button } from "../../../../components/Button";
import { ChipButton } from "../../../../components/Chip";
import { ErrorNotice } from "../../../../components/ErrorNotice";
import { FormTextField } from "../../../../components/FormTextField";
import { ScrollContent } from "../../../../components/ScrollContent";
import { UnsavedChangesGuard } from "../../../../components/UnsavedChangesGuard";
import { useFormatters } from "../../../../services/useFormatters";
import { useSaveServiceEntry } from "../api/serviceEntries";
import { createEntryFormSchema } from "../core/serviceEntryForm";
import { useMaintenanceTexts } from "../hooks/useMaintenanceTexts";
import { useToday } from "../hooks/useToday";
import { CostFields } from "./CostFields";
import { DateField } from "./DateField";
import { getKindIcon } from "./kindIcons";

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
  const saveEntry = useSaveServiceEntry(scooterId, entry?.id);
  const costCents = entry?.costCents ?? null;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createEntryFormSchema(getKindName)),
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
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={{ marginHorizontal: -16 }}
          contentContainerStyle={{ paddingHorizontal: 16, gap: 8 }}
        >
          {STANDARD_KINDS.map((kind) => (
            <ChipButton
              key={kind}
              icon={getKindIcon(kind)}
              tone={kindField.value === getKindName(kind) ? "primary" : "onSurfaceVariant"}
              label={getKindName(kind)}
              onPress={() => kindField.onChange(getKindName(kind))}
            />
          ))}
        </ScrollView>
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
        onPress={handleSubmit((request) => saveEntry.mutate(request))}
        isLoading={saveEntry.isPending}
        className="mt-auto"
      />
      <UnsavedChangesGuard hasChanges={formState.isDirty} isSaved={saveEntry.isSuccess} />
    </ScrollContent>
  );
}
