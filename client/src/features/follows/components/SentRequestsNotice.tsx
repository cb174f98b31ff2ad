import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { SENT_REQUESTS, useFollowCount } from "../api/follows";

/** Says how many of the follow requests that the rider sent are pending. Renders nothing for none. */
export function SentRequestsNotice({ className }: { className?: string }) {
  const { t } = useTranslation("profiles");
  const count = useFollowCount(SENT_REQUESTS);
  if (!count) return null;
  return (
    <Notice
      icon={Clock}
      tone="onSurfaceVariant"
      message={t("request.sentCount", { count })}
      action={{ label: t("request.show"), onPress: () => router.push("/follow-requests?direction=outgoing") }}
      className={className}
    />
  );
}
