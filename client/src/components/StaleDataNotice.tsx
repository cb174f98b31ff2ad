import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../hooks/useIsOnline";
import { Notice } from "./Notice";

interface StaleDataNoticeProps {
  query: { isError: boolean; refetch: () => unknown };
  className?: string;
}

/** Says that the data on screen is cached, while offline or after a failed refresh. */
export function StaleDataNotice({ query, className }: StaleDataNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !query.isError) return null;
  return (
    <Notice
      icon={CloudOff}
      tone="onSurfaceVariant"
      message={t(isOnline ? "refreshFailed" : "offlineNotice")}
      action={isOnline ? { label: t("retry"), onPress: query.refetch } : undefined}
      className={className}
    />
  );
}
