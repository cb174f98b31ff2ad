import { router } from "expo-router";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Flag from "lucide-react-native/icons/flag";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { IconButton } from "../../../components/IconButton";
import { ListRow } from "../../../components/ListRow";
import { formatDuration } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import { TOUCH_TARGETS } from "../../../theme/tokens";
import { useTheme } from "../../../theme/useTheme";
import { getAutoFinishTexts } from "../core/autoFinishTexts";
import { getRideStatus } from "../core/rideStatus";
import { useAutoFinishNotice, useLiveRide, useRecordingFault } from "../hooks/useLiveRide";
import { useRecorder } from "../hooks/useRecorder";
import { RideStatusChip } from "./RideStateChip";

function AutoFinishedBar() {
  const { t } = useTranslation("recording");
  const recorder = useRecorder();
  const notice = useAutoFinishNotice();
  if (!notice) return null;
  const { title, message } = getAutoFinishTexts(t, notice);

  return (
    <View className="border-b border-outline py-1 pl-4 pr-1">
      <ListRow
        leading={<HexagonIcon icon={Flag} size={40} />}
        title={title}
        subtitle={message}
        onPress={() => {
          if (notice.rideId) router.push(`/rides/${notice.rideId}`);
          recorder.dismissAutoFinishNotice();
        }}
        trailing={
          <IconButton
            icon={X}
            accessibilityLabel={t("close", { ns: "common" })}
            onPress={() => recorder.dismissAutoFinishNotice()}
          />
        }
      />
    </View>
  );
}

/** Shows the running ride above the tabs and leads back to it. A ride that finished itself stays until dismissed. */
export function RunningRideBar() {
  const { t } = useTranslation("recording");
  const { colors } = useTheme();
  const { formatDistanceLabel } = useFormatters();
  const fault = useRecordingFault();
  const status = useLiveRide((ride) => getRideStatus(ride, fault));
  const resumePrompt = useLiveRide((ride) => (ride.isResumeSuggested ? t("resumePrompt.title") : null));
  const summary = useLiveRide(
    (ride) => `${formatDistanceLabel(ride.distanceM, 2)} · ${formatDuration(ride.elapsedSeconds)}`,
  );
  if (status === null) return <AutoFinishedBar />;
  const warning = fault ? t(`fault.${fault}.title`) : resumePrompt;

  return (
    <Pressable
      role="button"
      aria-label={t("openRunningRide")}
      accessibilityHint={`${t(`state.${status}`)}, ${warning ?? summary}`}
      onPress={() => router.navigate("/ride")}
      className="flex-row items-center gap-3 border-b border-outline px-4 active:opacity-70"
      style={{ minHeight: TOUCH_TARGETS.riding }}
    >
      <RideStatusChip status={status} />
      <AppText
        variant="strong"
        color={warning ? "warning" : "onSurface"}
        maxFontSizeMultiplier={1.1}
        className="flex-1 text-right"
        style={{ fontVariant: ["tabular-nums"] }}
      >
        {warning ?? summary}
      </AppText>
      <ChevronUp size={22} color={colors.onSurfaceVariant} />
    </Pressable>
  );
}
