import type { RideVolts } from "@kickwatt/core/schemas/volt";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useRider } from "../../../services/useRider";
import { useTheme } from "../../../theme/useTheme";
import { useRideVolts } from "../hooks/useRideVolts";
import { GiverSummary } from "./GiverSummary";
import { VoltBolt } from "./VoltBolt";
import { VoltButton } from "./VoltButton";
import { VoltCount } from "./VoltCount";

/** The bolt bursts whenever voltCount rises. */
function ReceivedVoltCount({ voltCount }: { voltCount: number }) {
  const { t } = useTranslation("volts");
  const { colors } = useTheme();
  const [{ previousCount, riseCount }, setHistory] = useState({ previousCount: voltCount, riseCount: 0 });
  if (voltCount !== previousCount) {
    setHistory({
      previousCount: voltCount,
      riseCount: voltCount > previousCount ? riseCount + 1 : riseCount,
    });
  }
  const hasVolts = voltCount > 0;
  const color = hasVolts ? colors.onVolt : colors.onSurfaceVariant;

  return (
    <View
      accessible
      aria-label={t("count", { count: voltCount })}
      className={`min-h-11 flex-row items-center gap-1.5 rounded-full px-4 ${hasVolts ? "bg-volt" : "bg-background"}`}
    >
      <VoltBolt size={20} color={color} isFilled={hasVolts} pulseCount={riseCount} burstCount={riseCount} />
      <VoltCount voltCount={voltCount} color={color} />
    </View>
  );
}

interface VoltControlsProps {
  ride: RideVolts;
  onShowGivers: (ride: RideVolts) => void;
  /** Shown beside the button, or below it once the givers take that space. */
  note?: ReactNode;
}

/** The volt button, or the count on an own ride, with the givers. In a recycled list row, key it by the ride's id. */
export function VoltControls({ ride, onShowGivers, note }: VoltControlsProps) {
  const { t } = useTranslation("volts");
  const isOwnRide = ride.ownerId === useRider().profileId;
  const volts = useRideVolts(ride);
  const hasVolts = volts.voltCount > 0;

  return (
    <View className="gap-2">
      <View className="min-h-11 flex-row items-center gap-3">
        {isOwnRide ? <ReceivedVoltCount voltCount={volts.voltCount} /> : <VoltButton volts={volts} />}
        {hasVolts ? (
          <GiverSummary volts={volts} onPress={() => onShowGivers(ride)} />
        ) : (
          <View className="flex-1">
            {isOwnRide ? <AppText variant="caption">{t("noneYet")}</AppText> : note}
          </View>
        )}
      </View>
      {hasVolts && note}
    </View>
  );
}
