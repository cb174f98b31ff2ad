import type { BlockedRider } from "@kickwatt/core/schemas/moderation";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { flattenPages } from "../../../api/paging";
import { AppText } from "../../../components/AppText";
import { ChipButton } from "../../../components/Chip";
import { EmptyState } from "../../../components/EmptyState";
import { PagedList } from "../../../components/PagedList";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { useFormatters } from "../../../services/useFormatters";
import { useBlockedRiders } from "../api/moderation";
import { RiderListSkeleton, RiderRow } from "../../follows/components/RiderRow";
import { useUnblock } from "../hooks/useUnblock";

function BlockedRiderRow({ rider }: { rider: BlockedRider }) {
  const { t } = useTranslation("profiles");
  const { formatDate } = useFormatters();
  const { unblockRider, isSaving } = useUnblock(rider);
  return (
    <RiderRow rider={rider} subtitle={t("since", { date: formatDate(rider.blockedAt) })}>
      <ChipButton
        tone={isSaving ? "onSurfaceVariant" : "primary"}
        label={t("unblock.action")}
        accessibilityLabel={t("unblock.description", { handle: rider.handle })}
        isDisabled={isSaving}
        onPress={unblockRider}
      />
    </RiderRow>
  );
}

export function BlockedRidersScreen() {
  const { t } = useTranslation("profiles");
  const query = useBlockedRiders();
  return (
    <Screen>
      <ScreenHeader title={t("blocked.title")} />
      <PagedList
        query={query}
        items={flattenPages(query.data)}
        keyExtractor={(rider) => rider.id}
        renderItem={(rider) => <BlockedRiderRow rider={rider} />}
        skeleton={<RiderListSkeleton />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t("blocked.emptyTitle")}
            message={t("blocked.emptyMessage")}
          />
        }
        footer={
          <AppText variant="caption" className="pt-2 text-center">
            {t("blocked.footnote")}
          </AppText>
        }
      />
    </Screen>
  );
}
