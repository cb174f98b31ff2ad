import type { RideVolts } from "@kickwatt/core/schemas/volt";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/Avatar";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { formatGiverSummary } from "../core/giverSummary";

const MAX_AVATAR_COUNT = 2;

interface GiverSummaryProps {
  volts: RideVolts;
  /** True while the rider's own volt has not reached the server. */
  isQueued: boolean;
  onPress: () => void;
}

/** The latest givers' avatars and "You, jonas and 3 others". */
export function GiverSummary({ volts, isQueued, onPress }: GiverSummaryProps) {
  const { t } = useTranslation("volts");
  const isOnline = useIsOnline();
  const isWaitingForNetwork = isQueued && !isOnline;
  const summary = isWaitingForNetwork ? t("queued") : formatGiverSummary(volts, t);
  const givers = isWaitingForNetwork ? [] : volts.recentVoltGivers.slice(0, MAX_AVATAR_COUNT);

  return (
    <Pressable
      role="button"
      aria-label={summary}
      accessibilityHint={t("showGivers")}
      onPress={onPress}
      className="min-h-11 flex-1 flex-row items-center gap-2 active:opacity-60"
    >
      {givers.length > 0 && (
        <View className="flex-row pl-1">
          {givers.map(({ id, handle }) => (
            <View key={id} className="-ml-1.5 rounded-full bg-surface p-0.5">
              <Avatar handle={handle} size={24} />
            </View>
          ))}
        </View>
      )}
      <AppText variant="caption" className="flex-1">
        {summary}
      </AppText>
    </Pressable>
  );
}
