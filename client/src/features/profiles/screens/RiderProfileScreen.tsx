import { useLocalSearchParams } from "expo-router";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isNonRetryableError } from "../../../api/ApiClient";
import { IconButton } from "../../../components/IconButton";
import { QueryContent } from "../../../components/QueryContent";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { Skeleton } from "../../../components/Skeleton";
import { useRider } from "../../../services/useRider";
import { useRiderProfile } from "../../follows/api/riders";
import { MissingRiderState } from "../components/MissingRiderState";
import { RiderActionsSheet } from "../components/RiderActionsSheet";
import { RiderProfileContent } from "../components/RiderProfileContent";

export function RiderProfileScreen() {
  const { t } = useTranslation("profiles");
  const { id } = useLocalSearchParams<{ id: string }>();
  const { profileId: ownProfileId, queryClient } = useRider();
  const query = useRiderProfile(id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isMissing = isNonRetryableError(query.error);
  const rider = isMissing ? undefined : query.data;

  return (
    <Screen>
      <ScreenHeader title={t("profile.title")}>
        {rider && rider.id !== ownProfileId && (
          <IconButton
            color="onSurface"
            icon={EllipsisVertical}
            accessibilityLabel={t("actions.open", { handle: rider.handle })}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ScreenHeader>
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        {isMissing ? (
          <MissingRiderState message={t("profile.notFoundMessage")} />
        ) : (
          <QueryContent query={query} skeleton={<Skeleton heights={[310, 146, 120]} />}>
            {(profile) => <RiderProfileContent key={profile.id} rider={profile} />}
          </QueryContent>
        )}
      </ScrollContent>
      {rider && isSheetOpen && <RiderActionsSheet rider={rider} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
