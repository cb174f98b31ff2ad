import { Stack, useLocalSearchParams } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Card } from "../../../../components/Card";
import { ChipButton } from "../../../../components/Chip";
import { Notice } from "../../../../components/Notice";
import { Screen } from "../../../../components/Screen";
import { ScreenHeader } from "../../../../components/ScreenHeader";
import { Skeleton } from "../../../../components/Skeleton";
import { useRideTrack } from "../../api/rideTrack";
import { useRideLookup, type OwnRide } from "../../hooks/useRideLookup";
import { RideFallbackScreen } from "../../screens/RideFallbackScreen";
import { CropTimeline } from "../components/CropTimeline";
import { PartsCard } from "../components/PartsCard";
import { PreviewMap } from "../components/PreviewMap";
import { SaveBar } from "../components/SaveBar";
import { ScooterRow } from "../components/ScooterRow";
import { TitleRow } from "../components/TitleRow";
import { createSelection } from "../core/rideSelection";
import { useRideDraft } from "../hooks/useRideDraft";

/** The start handle lies where iOS begins its swipe back. */
const SCREEN_OPTIONS = { gestureEnabled: false };

function RideEditor({ ride, serverRide }: OwnRide) {
  const { t } = useTranslation(["rides", "errors", "common"]);
  const trackQuery = useRideTrack(ride);
  const isSeasonClosed = serverRide?.isSeasonClosed ?? false;
  const analysis = isSeasonClosed ? undefined : trackQuery.data?.analysis;
  const draft = useRideDraft(ride, analysis);
  const { wholeResult, selection, settledSelection, setSelection } = draft;
  const canCrop = analysis !== undefined && wholeResult !== undefined && analysis.steps.length > 0;

  function renderPlaceholder() {
    if (isSeasonClosed) return <Notice icon={CalendarX} tone="warning" message={t("errors:season_closed")} />;
    if (!trackQuery.isError) return trackQuery.isLoading && <Skeleton heights={[200, 130]} />;
    const retryAction = { label: t("common:retry"), onPress: trackQuery.refetch };
    return (
      <Notice
        icon={CloudOff}
        tone="onSurfaceVariant"
        message={t("edit.trackUnavailable")}
        action={retryAction}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t("edit.title")}>
        {canCrop && (
          <View className="pr-2">
            <ChipButton
              tone="onSurfaceVariant"
              label={t("edit.reset")}
              accessibilityLabel={t("edit.resetLabel")}
              onPress={() => setSelection(createSelection(ride, []))}
            />
          </View>
        )}
      </ScreenHeader>
      {canCrop && (
        <PreviewMap
          analysis={analysis}
          wholeResult={wholeResult}
          selection={selection}
          topSpeedKmh={draft.topSpeedKmh}
        />
      )}
      <ScrollView
        className="mt-3"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 4, gap: 12 }}
      >
        {canCrop ? (
          <>
            <CropTimeline
              analysis={analysis}
              selection={selection}
              settledCrop={settledSelection.crop}
              distanceM={draft.distanceM}
              onCropChange={draft.setCrop}
            />
            <PartsCard
              ride={ride}
              analysis={analysis}
              wholeSections={wholeResult.sections}
              selection={settledSelection}
              onChange={setSelection}
            />
          </>
        ) : (
          renderPlaceholder()
        )}
        <Card className="py-2">
          <TitleRow ride={{ ...ride, title: draft.title }} onChange={draft.setTitle} />
          <ScooterRow
            ride={ride}
            serverRide={serverRide}
            scooterId={draft.scooterId}
            onChange={draft.setScooterId}
          />
        </Card>
      </ScrollView>
      <SaveBar rideId={ride.id} draft={draft} />
    </Screen>
  );
}

export function EditRideScreen() {
  const { t } = useTranslation("rides");
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useRideLookup(id);
  if (lookup.status !== "own") return <RideFallbackScreen title={t("edit.title")} lookup={lookup} />;
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <RideEditor key={id} ride={lookup.ride} serverRide={lookup.serverRide} />
    </>
  );
}
