import { zodResolver } from "@hookform/resolvers/zod";
import type { CreateScooterRequest, Scooter } from "@kickwatt/core/schemas/scooter";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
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
  /** Undefined for a new scooter, whose form starts with the model search. */
  scooter?: Scooter;
  onSubmit: (request: CreateScooterRequest) => void;
  /** The mutation that onSubmit starts. */
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
}

export function ScooterForm({ title, submitLabel, scooter, onSubmit, mutation }: ScooterFormProps) {
  const { units } = useProfile();
  const { formatKilometresInput } = useKilometreFormatters();
  const [model, setModel] = useState(scooter?.model ?? null);
  const form = useForm({
    resolver: zodResolver(createScooterFormSchema(units)),
    defaultValues: {
      nickname: scooter?.nickname ?? "",
      odometerStartKm: scooter ? formatKilometresInput(scooter.odometerStartKm) : "",
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const isModelReplaced = scooter !== undefined && model !== null && model.id !== scooter.model.id;

  const submitForm = form.handleSubmit(({ nickname, odometerStartKm }) => {
    if (!model) return;
    // The field shows a rounded value, which must not replace the stored one unless the rider edits it.
    const isOdometerKept = scooter && !dirtyFields.odometerStartKm;
    onSubmit({
      modelId: model.id,
      nickname,
      odometerStartKm: isOdometerKept ? scooter.odometerStartKm : odometerStartKm,
    });
  });

  return (
    <Screen>
      <ScreenHeader navigation="close" title={title} />
      {model ? (
        <ScrollContent gap={16}>
          <SelectedModelCard model={model} onChange={() => setModel(null)} />
          <ScooterFields control={form.control} isNewScooter={!scooter} />
          <ErrorNotice error={mutation.error} />
          <Button
            label={submitLabel}
            onPress={submitForm}
            isLoading={mutation.isPending}
            className="mt-auto"
          />
        </ScrollContent>
      ) : (
        <ModelPicker onSelect={setModel} />
      )}
      <UnsavedChangesGuard hasChanges={isDirty || isModelReplaced} isSaved={mutation.isSuccess} />
    </Screen>
  );
}
