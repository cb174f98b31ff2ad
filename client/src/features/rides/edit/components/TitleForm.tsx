import { MAX_RIDE_TITLE_LENGTH } from "@kickwatt/core/schemas/rideUpload";
import { useTranslation } from "react-i18next";
import { Button } from "../../../../components/Button";
import { FormTextField } from "../../../../components/FormTextField";
import type { useTitleForm } from "../hooks/useTitleForm";

/** The content of a Sheet. An empty field restores the default title. */
export function TitleForm({ form }: { form: ReturnType<typeof useTitleForm> }) {
  const { t } = useTranslation(["rides", "common"]);
  return (
    <>
      <FormTextField
        control={form.control}
        name="title"
        label={t("details.title")}
        isLabelHidden
        placeholder={form.defaultTitle}
        hint={t("titleForm.hint")}
        invalidMessage={t("titleForm.invalid", { maxLength: MAX_RIDE_TITLE_LENGTH })}
        maxLength={MAX_RIDE_TITLE_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submitTitle}
      />
      <Button label={t("common:done")} onPress={form.submitTitle} />
    </>
  );
}
