import type { FollowFilter } from "@kickwatt/core/schemas/follow";
import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { useFollowCount } from "../api/follows";

const VARIANTS = {
  incoming: { icon: UserPlus, tone: "primary", messageKey: "receivedCount", actionKey: "review" },
  outgoing: { icon: Clock, tone: "onSurfaceVariant", messageKey: "sentCount", actionKey: "show" },
} as const;

type NoticeProps = Pick<FollowFilter, "direction"> & { className?: string };

/** Shows the number of pending follow requests in direction. Renders nothing for none. */
export function FollowRequestsNotice({ direction, className }: NoticeProps) {
  const { t } = useTranslation("profiles", { keyPrefix: "request" });
  const count = useFollowCount({ direction, state: "pending" });
  if (!count) return null;
  const { messageKey, actionKey, ...appearance } = VARIANTS[direction];
  const openRequests = () => router.push(`/follow-requests?direction=${direction}`);
  const action = { label: t(actionKey), onPress: openRequests };
  return <Notice {...appearance} message={t(messageKey, { count })} action={action} className={className} />;
}
