import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RadioRow } from "../../../../components/RadioRow";
import { Sheet } from "../../../../components/Sheet";
import { useScooters } from "../../../garage/api/scooters";
import { useScooterNames } from "../../../garage/hooks/useScooterNames";
import { DetailRow } from "../../components/DetailRow";
import type { OwnRide } from "../../hooks/useRideLookup";
import { useRideScooterNames } from "../../hooks/useRideScooterNames";

interface ScooterRowProps extends OwnRide {
  scooterId: string;
  onChange: (scooterId: string) => void;
}

/** The scooter that an edit gives a ride. Pressing it offers the rider's other scooters, if there are any. */
export function ScooterRow({ ride, serverRide, scooterId, onChange }: ScooterRowProps) {
  const { t } = useTranslation("rides");
  const { getScooterNames } = useScooterNames();
  const { displayName } = useRideScooterNames({ ride: { ...ride, scooterId }, serverRide });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scooters = (useScooters().data ?? []).filter(
    (scooter) => scooter.active || scooter.id === ride.scooterId,
  );
  const hasChoice = !serverRide?.isSeasonClosed && scooters.some((scooter) => scooter.id !== scooterId);
  const label = t("details.scooter");

  function selectScooter(selectedScooterId: string) {
    onChange(selectedScooterId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <DetailRow
        label={label}
        value={displayName ?? "–"}
        onPress={hasChoice ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {scooters.map((scooter) => (
              <RadioRow
                key={scooter.id}
                {...getScooterNames(scooter)}
                isSelected={scooter.id === scooterId}
                onPress={() => selectScooter(scooter.id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
