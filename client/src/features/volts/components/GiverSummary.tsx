import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { AppText } from "../../../components/AppText";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useTheme } from "../../../theme/useTheme";
import { formatGiverSummary } from "../core/giverSummary";
import type { DisplayedVolts } from "../hooks/useRideVolts";
import { GiverAvatars } from "./GiverAvatars";

/** The latest givers' avatars and "You, jonas and 3 others", or why the rider's volt is still queued. */
export function GiverSummary({ volts, onPress }: { volts: DisplayedVolts; onPress: () => void }) {
  const { t } = useTranslation("volts");
  const { colors } = useTheme();
  const isQueued = volts.ownVoltStatus === "queued";
  const queuedMessage = t(useIsOnline() ? "retrying" : "queued");
  const summary = isQueued ? queuedMessage : formatGiverSummary(volts, t);

  return (
    <Pressable
      role="button"
      aria-label={summary}
      accessibilityHint={t("showGivers")}
      onPress={onPress}
      className="min-h-11 flex-1 flex-row items-center gap-2 active:opacity-60"
    >
      {isQueued ? (
        <Clock size={16} color={colors.onSurfaceVariant} />
      ) : (
        <GiverAvatars handles={volts.recentVoltGivers.map(({ handle }) => handle)} />
      )}
      <AppText variant="caption" className="flex-1">
        {summary}
      </AppText>
    </Pressable>
  );
}
