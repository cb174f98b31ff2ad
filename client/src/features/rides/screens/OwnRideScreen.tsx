import { router } from "expo-router";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { EmptyState } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { useRider } from "../../../services/useRider";
import { useFormatters } from "../../../services/useFormatters";
import { useRideTitleFormatter } from "../../../services/useRideTitleFormatter";
import { RideAnalytics } from "../analytics/components/RideAnalytics";
import { rideKeys } from "../api/rideKeys";
import { RideActionsSheet } from "../components/RideActionsSheet";
import { RideOverview } from "../components/RideOverview";
import { ChartCursorContext, createChartCursorStore } from "../hooks/useChartCursor";
import type { OwnRide } from "../hooks/useRideLookup";
import { useRideScooterNames } from "../hooks/useRideScooterNames";
import { isShareable } from "../share/core/isShareable";

const TABS = ["overview", "analytics"] as const;
/** On a narrower screen, or with larger text, only the details card names the scooter. */
const MIN_WIDTH_FOR_SCOOTER_NAME = 330;

export function OwnRideScreen({ ride, serverRide }: OwnRide) {
  const { t } = useTranslation(["rides", "share"]);
  const { queryClient } = useRider();
  const { formatDayAndTime } = useFormatters();
  const formatRideTitle = useRideTitleFormatter();
  const scooterName = useRideScooterNames({ ride, serverRide }).displayName;
  const { width, fontScale } = useWindowDimensions();
  const isScooterNameShown = width / fontScale >= MIN_WIDTH_FOR_SCOOTER_NAME;
  const [tab, setTab] = useState<(typeof TABS)[number]>("overview");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [cursorStore] = useState(createChartCursorStore);

  function renderTab() {
    if (ride.isUploadingFromOtherDevice) {
      return (
        <EmptyState
          icon={CloudUpload}
          tone="warning"
          title={t("uploadingElsewhere.title")}
          message={t("uploadingElsewhere.message")}
        />
      );
    }
    return tab === "overview" ? (
      <RideOverview ride={ride} serverRide={serverRide} />
    ) : (
      <RideAnalytics ride={ride} />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={formatRideTitle(ride.title, ride.startedAtMs)}
        subtitle={[formatDayAndTime(ride.startedAtMs), isScooterNameShown && scooterName]
          .filter(Boolean)
          .join(" · ")}
      >
        {isShareable(ride) && (
          <IconButton
            color="onSurface"
            icon={Share2}
            accessibilityLabel={t("share:image.open")}
            onPress={() => router.push(`/rides/${ride.id}/share`)}
          />
        )}
        <IconButton
          color="onSurface"
          icon={EllipsisVertical}
          accessibilityLabel={t("actions.open")}
          onPress={() => setIsSheetOpen(true)}
        />
      </ScreenHeader>
      <ScrollContent onRefresh={() => queryClient.invalidateQueries({ queryKey: rideKeys.detail(ride.id) })}>
        <SegmentedControl
          accessibilityLabel={t("tabs.label")}
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <ChartCursorContext value={cursorStore}>{renderTab()}</ChartCursorContext>
      </ScrollContent>
      {isSheetOpen && (
        <RideActionsSheet ride={ride} serverRide={serverRide} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
