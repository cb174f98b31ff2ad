import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Wrench from "lucide-react-native/icons/wrench";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { ChipButton } from "../../../components/Chip";
import { useTheme } from "../../../theme/useTheme";
import { useDueLabel } from "../maintenance/hooks/useDueLabel";
import { useScooters } from "../api/scooters";
import { useScooterNames } from "../hooks/useScooterNames";
import { getScooterPath } from "../core/scooterTabs";
import { useKilometreFormatters } from "../hooks/useKilometreFormatters";
import { ScooterArtwork } from "./artwork/ScooterArtwork";
import { ScooterChoiceSheet } from "./ScooterChoiceSheet";

/** The scooter for the next ride, on Home. It opens the choice of scooter, or the Scooter page when there is no choice. */
export function ScooterSelector({ scooter }: { scooter: Scooter }) {
  const { t } = useTranslation("garage");
  const { getScooterNames } = useScooterNames();
  const { colors } = useTheme();
  const { formatKilometres } = useKilometreFormatters();
  const activeScooters = useScooters().data?.filter(({ active }) => active) ?? [];
  const dueLabel = useDueLabel(scooter);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const hasChoice = activeScooters.length > 1;
  const Chevron = hasChoice ? ChevronDown : ChevronRight;
  const { title, subtitle } = getScooterNames(scooter);
  const details = `${subtitle} · ${formatKilometres(scooter.totalDistanceKm)}`;
  const openScooterPage = () => router.push(getScooterPath(scooter.id));

  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Pressable
        role="button"
        aria-label={`${title}, ${details}`}
        accessibilityHint={hasChoice ? t("selection.title") : undefined}
        onPress={() => (hasChoice ? setIsSheetOpen(true) : openScooterPage())}
        className="min-h-12 max-w-full grow flex-row items-center gap-2.5 py-1 active:opacity-60"
      >
        <ScooterArtwork ratedTopSpeedKmh={scooter.model.ratedTopSpeedKmh} size={48} />
        <View className="shrink">
          <View className="flex-row items-center gap-1">
            <AppText variant="strong" numberOfLines={1} className="shrink">
              {title}
            </AppText>
            <Chevron size={16} color={colors.onSurfaceVariant} />
          </View>
          <AppText variant="caption">{details}</AppText>
        </View>
      </Pressable>
      {dueLabel !== null && (
        <ChipButton icon={Wrench} tone="warning" label={dueLabel} onPress={openScooterPage} />
      )}
      {isSheetOpen && (
        <ScooterChoiceSheet
          scooters={activeScooters}
          selectedScooterId={scooter.id}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
