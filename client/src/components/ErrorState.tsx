import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../api/errorMessages";
import { EmptyState } from "./EmptyState";

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t("loadFailed")}
      message={getErrorMessage(error)}
      action={{ label: t("retry"), variant: "secondary", onPress: onRetry }}
    />
  );
}
