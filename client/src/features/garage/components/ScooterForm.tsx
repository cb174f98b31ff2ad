import { zodResolver } from "@hookform/resolvers/zod";
import type {
  CreateScooterRequest,
  Scooter,
  ScooterModel,
  UpdateScooterRequest,
} from "@kickwatt/core/schemas/scooter";
import Trophy from "lucide-react-native/icons/trophy";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { pickDirtyFields } from "../../../api/pickDirtyFields";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { UnsavedChangesGuard } from "../../../components/UnsavedChangesGuard";
import { useProfile } from "../../../services/useRider";
import { createScooterFormSchema } from "../core/scooterForm";
import { useKilometreFormatters } from "../hooks/useKilometreFormatters";
import { ModelPicker } from "./ModelPicker";
import { ScooterFields } from "./ScooterFields";
import { SelectedModelCard } from "./SelectedModelCard";

interface ScooterFormProps {
  title: string;
  submitLabel: string;
  /** Undefined for a new scooter, whose form starts with the catalogue. */
  scooter?: Scooter;
  /** Shown below the header. */
  banner?: ReactNode;
  /** Receives the whole scooter, and the fields that the rider changed. */
  onSubmit: (request: CreateScooterRequest, changes: UpdateScooterRequest) => void;
  /** The mutation that onSubmit starts. */
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
}

export function ScooterForm({ title, submitLabel, scooter, banner, onSubmit, mutation }: ScooterFormProps) {
  const { t } = useTranslation("garage");
  const { units } = useProfile();
  const { formatKilometresInput } = useKilometreFormatters();
  // Like the form's default values, it must not follow a refetch of scooter.
  const [initialModel] = useState(scooter?.model ?? null);
  const [model, setModel] = useState(initialModel);
  const isSpeedRaised = scooter && scooter.maxSpeedKmh > scooter.model.ratedTopSpeedKmh;
  const form = useForm({
    resolver: zodResolver(createScooterFormSchema(units, model?.ratedTopSpeedKmh ?? 0)),
    defaultValues: {
      nickname: scooter?.nickname ?? "",
      odometerStartKm: scooter ? formatKilometresInput(scooter.odometerStartKm) : "",
      maxSpeedKmh: isSpeedRaised ? formatKilometresInput(scooter.maxSpeedKmh) : "",
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const isModelReplaced = initialModel !== null && model !== null && model.id !== initialModel.id;

  function selectModel(selectedModel: ScooterModel) {
    if (selectedModel.id !== initialModel?.id) form.setValue("maxSpeedKmh", "", { shouldDirty: true });
    setModel(selectedModel);
  }

  const submitForm = form.handleSubmit((values) => {
    if (!model) return;
    onSubmit(
      { modelId: model.id, nickname: values.nickname, odometerStartKm: values.odometerStartKm },
      pickDirtyFields({ ...values, modelId: model.id }, { ...dirtyFields, modelId: isModelReplaced }),
    );
  });

  return (
    <Screen>
      <ScreenHeader navigation="close" title={title} />
      {banner}
      {model ? (
        <ScrollContent gap={16}>
          <SelectedModelCard model={model} onChange={() => setModel(null)} />
          {isModelReplaced && (
            <Notice icon={Trophy} tone="onSurfaceVariant" message={t("modelChangeNotice")} />
          )}
          <ScooterFields
            control={form.control}
            ratedTopSpeedKmh={model.ratedTopSpeedKmh}
            isNewScooter={!scooter}
          />
          <ErrorNotice error={mutation.error} />
          <Button
            label={submitLabel}
            onPress={submitForm}
            isLoading={mutation.isPending}
            className="mt-auto"
          />
        </ScrollContent>
      ) : (
        <ModelPicker onSelect={selectModel} />
      )}
      <UnsavedChangesGuard hasChanges={isDirty || isModelReplaced} isSaved={mutation.isSuccess} />
    </Screen>
  );
}
