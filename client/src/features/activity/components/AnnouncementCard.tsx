import type { VoltBackRide } from "@kickwatt/core/schemas/volt";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/Avatar";
import { hideToast } from "../../../components/showToast";
import { useIsRideRunning } from "../../recording/hooks/useLiveRide";
import { VoltBackPanel } from "../../volts/components/VoltBackPanel";
import { VoltBolt } from "../../volts/components/VoltBolt";
import { useTheme } from "../../../theme/useTheme";
import type { Announcement } from "../core/activityMessages";
import { Sentence } from "./Sentence";

/** The time that the toast takes to slide in. */
const BURST_DELAY_MS = 350;

/** The bolt on the giver's avatar. */
function ArrivingBolt() {
  const { colors } = useTheme();
  const [burstCount, setBurstCount] = useState(0);

  useEffect(() => {
    const timer = setTimeout(() => setBurstCount(1), BURST_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className="absolute -bottom-1 -right-1.5 rounded-full border-2 border-surface bg-volt p-0.5">
      <VoltBolt size={14} color={colors.onVolt} isFilled pulseCount={burstCount} burstCount={burstCount} />
    </View>
  );
}

interface AnnouncementCardProps {
  announcement: Announcement;
  voltBackRide: VoltBackRide | null;
}

function openPath(path: string) {
  hideToast();
  router.navigate(path);
}

/** The toast for new activity. It leaves when a ride starts. */
export function AnnouncementCard({ announcement, voltBackRide }: AnnouncementCardProps) {
  const isRideRunning = useIsRideRunning();
  const { handle, voltedRideId, markup, detail, path } = announcement;
  const isVolt = voltedRideId !== null;

  useEffect(() => {
    if (isRideRunning) hideToast();
  }, [isRideRunning]);

  if (isRideRunning) return null;
  return (
    <View className={`gap-2 rounded-card border bg-surface p-3 ${isVolt ? "border-volt" : "border-primary"}`}>
      <Pressable
        role="alert"
        onPress={() => openPath(path)}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
      >
        <View>
          <Avatar handle={handle} />
          {isVolt && <ArrivingBolt />}
        </View>
        <View className="flex-1">
          <Sentence markup={markup} />
          {detail ? <AppText variant="caption">{detail}</AppText> : null}
        </View>
      </Pressable>
      {voltBackRide && (
        <VoltBackPanel ride={voltBackRide} onOpenRide={() => openPath(`/rides/${voltBackRide.id}`)} />
      )}
    </View>
  );
}
