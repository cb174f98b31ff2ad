import { zodResolver } from "@hookform/resolvers/zod";
import { rideTitleSchema } from "@kickwatt/core/schemas/rideUpload";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import type { RideSummary } from "../../../../services/localRides/localRide";
import { useRideTitleFormatter } from "../../../../services/useRideTitleFormatter";

const titleFormSchema = z.object({ title: rideTitleSchema });

/** The state of a TitleForm. Closing its Sheet calls submitTitle too, so that typed text is never lost. */
export function useTitleForm(
  ride: Pick<RideSummary, "title" | "startedAtMs">,
  onChange: (title: string | null) => void,
  onClose: () => void,
) {
  const [initialTitle] = useState(ride.title);
  const defaultTitle = useRideTitleFormatter()(null, ride.startedAtMs);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(titleFormSchema),
    defaultValues: { title: initialTitle ?? "" },
  });
  const submitForm = handleSubmit(({ title }) => {
    if (title !== initialTitle) onChange(title);
    onClose();
  });
  return { control, defaultTitle, submitTitle: () => void submitForm() };
}
