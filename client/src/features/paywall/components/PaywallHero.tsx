import type { ProFeature } from "@kickwatt/core/entitlement/proFeatures";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { ProArtwork } from "../../../services/pro/artwork/ProArtwork";

/** Keeps the plans in view on a small phone. */
const MAX_ARTWORK_WINDOW_FRACTION = 0.175;

interface PaywallHeroProps {
  title: string;
  message: string;
  feature?: ProFeature;
}

export function PaywallHero({ title, message, feature }: PaywallHeroProps) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View className="items-center gap-1" aria-live="polite">
      <ProArtwork
        subject={feature === "heatMap" ? "heatMap" : "overview"}
        maxHeight={(height / fontScale) * MAX_ARTWORK_WINDOW_FRACTION}
      />
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.1} className="text-center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
