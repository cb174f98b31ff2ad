import type { RiderProfile } from "@kickwatt/core/schemas/rider";
import Ban from "lucide-react-native/icons/ban";
import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { useUnblock } from "../hooks/useUnblock";

const REASON_ICONS = { none: Lock, pending: Clock, accepted: Lock, blocked: Ban };

/** Says why a profile shows only its handle and rank. */
export function HiddenProfileState({ rider }: { rider: RiderProfile }) {
  const { t } = useTranslation("profiles");
  const { unblockRider, isSaving } = useUnblock(rider);
  const reason = rider.isBlocked ? "blocked" : rider.followState;
  return (
    <EmptyState
      icon={REASON_ICONS[reason]}
      tone="onSurfaceVariant"
      title={t(`hidden.${reason}.title`)}
      message={t(`hidden.${reason}.message`, { handle: rider.handle })}
      action={
        rider.isBlocked
          ? { variant: "secondary", label: t("unblock.action"), onPress: unblockRider, isLoading: isSaving }
          : undefined
      }
    />
  );
}
