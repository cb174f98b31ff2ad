import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { RECEIVED_REQUESTS, useFollowCount } from "../api/follows";

/** Says how many follow requests await the rider's answer. Renders nothing for none. */
export function ReceivedRequestsNotice({ className }: { className?: string }) {
  const { t } = useTranslation("profiles");
  const count = useFollowCount(RECEIVED_REQUESTS);
  if (!count) return null;
  return (
    <Notice
      icon={UserPlus}
      tone="primary"
      message={t("request.receivedCount", { count })}
      action={{ label: t("request.review"), onPress: () => router.push("/follow-requests") }}
      className={className}
    />
  );
}
