import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { router } from "expo-router";
import Warehouse from "lucide-react-native/icons/warehouse";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { ChipButton } from "../../../components/Chip";
import { RadioRow } from "../../../components/RadioRow";
import { Sheet } from "../../../components/Sheet";
import { useHaptics } from "../../../services/useHaptics";
import { useSetting } from "../../../services/settings/useSetting";
import { useScooterNames } from "../hooks/useScooterNames";
import { getScooterPath } from "../core/scooterTabs";
import { useKilometreFormatters } from "../hooks/useKilometreFormatters";

interface ScooterOptionProps {
  scooter: Scooter;
  isSelected: boolean;
  onSelect: () => void;
  onOpen: () => void;
}

function ScooterOption({ scooter, isSelected, onSelect, onOpen }: ScooterOptionProps) {
  const { t } = useTranslation("garage");
  const { getScooterNames } = useScooterNames();
  const { formatKilometres } = useKilometreFormatters();
  const { title, subtitle } = getScooterNames(scooter);
  return (
    <View
      className={`flex-row items-center gap-3 rounded-control border py-1.5 pl-4 pr-3 ${isSelected ? "border-primary" : "border-outline"}`}
    >
      <View className="flex-1">
        <RadioRow
          title={title}
          subtitle={`${subtitle} · ${formatKilometres(scooter.totalDistanceKm)}`}
          isSelected={isSelected}
          onPress={onSelect}
        />
      </View>
      <ChipButton
        tone="onSurface"
        label={t("selection.details")}
        accessibilityLabel={t("selection.detailsOf", { name: title })}
        onPress={onOpen}
      />
    </View>
  );
}

interface ScooterChoiceSheetProps {
  scooters: Scooter[];
  selectedScooterId: string;
  onClose: () => void;
}

export function ScooterChoiceSheet({ scooters, selectedScooterId, onClose }: ScooterChoiceSheetProps) {
  const { t } = useTranslation("garage");
  const playHaptic = useHaptics();
  const [, setSelectedScooterId] = useSetting("selectedScooterId");

  function selectScooter(scooterId: string) {
    setSelectedScooterId(scooterId);
    playHaptic("selection");
    onClose();
  }

  function openRoute(path: string) {
    onClose();
    router.push(path);
  }

  return (
    <Sheet title={t("selection.title")} onClose={onClose}>
      <View role="radiogroup" aria-label={t("selection.title")} className="gap-2">
        {scooters.map((scooter) => (
          <ScooterOption
            key={scooter.id}
            scooter={scooter}
            isSelected={scooter.id === selectedScooterId}
            onSelect={() => selectScooter(scooter.id)}
            onOpen={() => openRoute(getScooterPath(scooter.id))}
          />
        ))}
      </View>
      <Button
        variant="text"
        icon={Warehouse}
        label={t("selection.openGarage")}
        onPress={() => openRoute("/garage")}
      />
    </Sheet>
  );
}
