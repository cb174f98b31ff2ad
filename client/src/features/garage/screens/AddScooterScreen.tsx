import { zodResolver } from "@hookform/resolvers/zod";
import type { ScooterModel } from "@kickwatt/core/schemas/scooter";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { UnsavedChangesGuard } from "../../../components/UnsavedChangesGuard";
import { useProfile } from "../../../composition/useRider";
import { useAddScooter } from "../api/scooters";
import { ModelPicker } from "../components/ModelPicker";
import { ScooterFields } from "../components/ScooterFields";
import { SelectedModelCard } from "../components/SelectedModelCard";
import { createScooterFormSchema } from "../core/scooterForm";

export function AddScooterScreen() {
  const { t } = useTranslation("garage");
  const { units } = useProfile();
  const [model, setModel] = useState<ScooterModel | null>(null);
  const form = useForm({
    resolver: zodResolver(createScooterFormSchema(units)),
    defaultValues: { nickname: "", odometerStartKm: "" },
  });
  const addScooter = useAddScooter();

  return (
    <Screen>
      <ScreenHeader navigation="close" title={t("addTitle")} />
      {model ? (
        <ScrollContent gap={16}>
          <SelectedModelCard model={model} onChange={() => setModel(null)} />
          <ScooterFields control={form.control} />
          <ErrorNotice error={addScooter.error} />
          <Button
            label={t("addScooter")}
            onPress={form.handleSubmit((values) => addScooter.mutate({ ...values, modelId: model.id }))}
            isLoading={addScooter.isPending}
            className="mt-auto"
          />
        </ScrollContent>
      ) : (
        <ModelPicker onSelect={setModel} />
      )}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} isSaved={addScooter.isSuccess} />
    </Screen>
  );
}
