import { useTranslation } from "react-i18next";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";
import { Sheet } from "./Sheet";

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  /** The mutation that onConfirm starts. */
  mutation?: { isPending: boolean; error: Error | null };
}

/** The question before a destructive action, as a step inside an open Sheet. */
export function Confirmation({
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  mutation,
}: ConfirmationProps) {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="onSurfaceVariant" className="mb-1">
        {message}
      </AppText>
      <ErrorNotice error={mutation?.error ?? null} />
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} isLoading={mutation?.isPending} />
      <Button variant="secondary" label={cancelLabel ?? t("cancel")} onPress={onCancel} />
    </>
  );
}

export function ConfirmSheet({ title, ...confirmation }: ConfirmationProps & { title: string }) {
  return (
    <Sheet title={title} onClose={confirmation.onCancel}>
      <Confirmation {...confirmation} />
    </Sheet>
  );
}
