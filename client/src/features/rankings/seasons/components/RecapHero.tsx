import type { Season } from "@kickwatt/core/schemas/season";
import { View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { HoneycombBackdrop } from "../../../../components/HoneycombBackdrop";
import { useSeasonNameFormatter } from "../hooks/useSeasonNameFormatter";
import { SeasonDates } from "./SeasonDates";
import { TrophyArtwork } from "./TrophyArtwork";

export function RecapHero({ season }: { season: Season }) {
  const formatSeasonName = useSeasonNameFormatter();
  return (
    <View className="-mx-4 -mt-4 items-center justify-center gap-1 overflow-hidden py-6">
      <HoneycombBackdrop height={220} tone="volt" />
      <TrophyArtwork size={104} />
      <AppText role="heading" variant="display" className="mt-1 px-4 text-center">
        {formatSeasonName(season)}
      </AppText>
      <SeasonDates season={season} className="px-4 text-center" />
    </View>
  );
}
