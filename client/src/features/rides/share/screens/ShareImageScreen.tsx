import { useMutation } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import Share2 from "lucide-react-native/icons/share-2";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Button } from "../../../../components/Button";
import { EmptyState } from "../../../../components/EmptyState";
import { Screen } from "../../../../components/Screen";
import { ScreenHeader } from "../../../../components/ScreenHeader";
import { SegmentedControl } from "../../../../components/SegmentedControl";
import { showErrorToast } from "../../../../components/showToast";
import { useContentPadding } from "../../../../components/useContentPadding";
import { useServices } from "../../../../services/useServices";
import { useRideTrack } from "../../api/rideTrack";
import { useRideLookup, type OwnRide } from "../../hooks/useRideLookup";
import { RideFallbackScreen } from "../../screens/RideFallbackScreen";
import { ShareImagePreview } from "../components/ShareImagePreview";
import { IMAGE_FORMATS, IMAGE_LAYOUTS, type ImageFormat } from "../core/imageLayouts";
import { isShareable } from "../core/isShareable";

function ShareImageContent(ownRide: OwnRide) {
  const { t } = useTranslation("share");
  const { sharing } = useServices();
  const padding = useContentPadding();
  // The speed colours come with the track.
  const isTrackLoading = useRideTrack(ownRide.ride).isLoading;
  const viewRef = useRef<View>(null);
  const [format, setFormat] = useState<ImageFormat>("story");
  const layout = IMAGE_LAYOUTS[format];
  const shareImage = useMutation({
    mutationFn: () => sharing.shareViewImage({ viewRef, widthPx: layout.width, heightPx: layout.height }),
    onError: showErrorToast,
  });

  return (
    <View className="flex-1 gap-3" style={padding}>
      <SegmentedControl
        accessibilityLabel={t("image.formatLabel")}
        options={IMAGE_FORMATS.map((value) => ({ value, label: t(`image.format.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      <ShareImagePreview {...ownRide} layout={layout} imageRef={viewRef} />
      <AppText variant="caption" className="text-center">
        {t("image.privacy")}
      </AppText>
      <Button
        label={t("image.share")}
        icon={Share2}
        isLoading={shareImage.isPending || isTrackLoading}
        onPress={shareImage.mutate}
      />
    </View>
  );
}

export function ShareImageScreen() {
  const { t } = useTranslation("share");
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useRideLookup(id);
  if (lookup.status !== "own") return <RideFallbackScreen title={t("image.title")} lookup={lookup} />;

  return (
    <Screen>
      <ScreenHeader title={t("image.title")} />
      {isShareable(lookup.ride) ? (
        <ShareImageContent ride={lookup.ride} serverRide={lookup.serverRide} />
      ) : (
        <EmptyState icon={Share2} tone="onSurfaceVariant" title={t("image.unavailable")} />
      )}
    </Screen>
  );
}
