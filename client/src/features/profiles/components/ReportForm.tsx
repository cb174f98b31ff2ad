import { zodResolver } from "@hookform/resolvers/zod";
import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  reportRequestSchema,
} from "@kickwatt/core/schemas/moderation";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { FormTextField } from "../../../components/FormTextField";
import { RadioRow } from "../../../components/RadioRow";
import { useReportRider } from "../api/moderation";

/** The sheet owns the form, so that it can ask before it discards a typed note. */
export function useReportForm() {
  return useForm({ resolver: zodResolver(reportRequestSchema), defaultValues: { note: "" } });
}

interface ReportFormProps {
  profileId: string;
  form: ReturnType<typeof useReportForm>;
  onSent: () => void;
}

export function ReportForm({ profileId, form: { control, handleSubmit }, onSent }: ReportFormProps) {
  const { t } = useTranslation("profiles");
  const { field, fieldState } = useController({ control, name: "reason" });
  const report = useReportRider(profileId);
  return (
    <>
      <AppText color="onSurfaceVariant">{t("report.message")}</AppText>
      <View role="radiogroup" aria-label={t("report.reason")}>
        {REPORT_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            title={t(`report.reasons.${reason}`)}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
        {fieldState.invalid && (
          <AppText variant="caption" color="error" aria-live="polite">
            {t("report.reasonRequired")}
          </AppText>
        )}
      </View>
      <FormTextField
        control={control}
        name="note"
        label={t("report.note")}
        invalidMessage={t("report.noteRule", { max: MAX_REPORT_NOTE_LENGTH })}
        multiline
      />
      <ErrorNotice error={report.error} />
      <Button
        label={t("report.send")}
        isLoading={report.isPending}
        onPress={handleSubmit((request) => report.mutate(request, { onSuccess: onSent }))}
      />
    </>
  );
}
