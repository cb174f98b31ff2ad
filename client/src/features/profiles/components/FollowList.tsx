import type { FollowDirection, FollowFilter, FollowListItem } from "@kickwatt/core/schemas/follow";
import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { flattenPages } from "../../../api/paging";
import { EmptyState } from "../../../components/EmptyState";
import { Notice } from "../../../components/Notice";
import { PagedList } from "../../../components/PagedList";
import { useProfile } from "../../../services/useRider";
import { useFollowList } from "../../follows/api/follows";
import { FollowRequestsNotice } from "../../follows/components/FollowRequestsNotice";
import { FollowListRow } from "./FollowListRow";
import { RiderActionsSheet } from "./RiderActionsSheet";
import { RiderListSkeleton } from "../../follows/components/RiderRow";

function FollowListNotices({ direction }: { direction: FollowDirection }) {
  const { t } = useTranslation("profiles");
  const isPrivate = useProfile().visibility === "private";
  if (direction === "outgoing") return <FollowRequestsNotice direction="outgoing" className="mb-3" />;
  return (
    <>
      <FollowRequestsNotice direction="incoming" className="mb-3" />
      {isPrivate && (
        <Notice icon={Lock} tone="onSurfaceVariant" message={t("lists.privateNotice")} className="mb-3" />
      )}
    </>
  );
}

export function FollowList({ direction, state }: FollowFilter) {
  const { t } = useTranslation("profiles");
  const query = useFollowList({ direction, state });
  const [selectedRider, setSelectedRider] = useState<FollowListItem | null>(null);
  return (
    <>
      <PagedList
        query={query}
        items={flattenPages(query.data)}
        keyExtractor={(rider) => rider.id}
        renderItem={(rider) => (
          <FollowListRow
            direction={direction}
            state={state}
            rider={rider}
            onOpenActions={() => setSelectedRider(rider)}
          />
        )}
        header={state === "accepted" && <FollowListNotices direction={direction} />}
        skeleton={<RiderListSkeleton />}
        emptyState={
          <EmptyState
            icon={Users}
            title={t(`lists.${state}.${direction}.emptyTitle`)}
            message={t(`lists.${state}.${direction}.emptyMessage`)}
            action={{ icon: UserPlus, label: t("find.title"), onPress: () => router.push("/find-riders") }}
          />
        }
      />
      {selectedRider && <RiderActionsSheet rider={selectedRider} onClose={() => setSelectedRider(null)} />}
    </>
  );
}
