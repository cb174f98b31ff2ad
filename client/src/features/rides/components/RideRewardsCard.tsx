import type { Ride } from "@kickwatt/core/schemas/ride";
import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { ListRow } from "../../../components/ListRow";
import { VoltBar } from "../../volts/components/VoltBar";

/** The volts that a verified ride received and the hexagons that it unlocked. */
export function RideRewardsCard({ ride }: { ride: Ride }) {
  const { t } = useTranslation("rides");
  const hasNewCells = ride.newCellCount > 0;
  return (
    <Card>
      <View className="-my-1.5 gap-2">
        <VoltBar ride={ride} />
        {ride.distanceM > 0 && (
          <>
            <View className="h-px bg-outline" />
            <ListRow
              leading={
                <HexagonIcon icon={Flag} tone={hasNewCells ? "primary" : "onSurfaceVariant"} size={40} />
              }
              title={hasNewCells ? t("hexagons.unlocked", { count: ride.newCellCount }) : t("hexagons.none")}
              subtitle={t(hasNewCells ? "hexagons.unlockedMessage" : "hexagons.noneMessage")}
              onPress={() => router.dismissTo("/territory")}
            />
          </>
        )}
      </View>
    </Card>
  );
}
