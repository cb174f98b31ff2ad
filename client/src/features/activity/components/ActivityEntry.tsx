import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useFormatters } from "../../../services/useFormatters";
import { stripMarkup } from "../core/activityMessages";
import { Sentence } from "./Sentence";

export const LEADING_SIZE = 44;
/** Below this width, trailing wraps to its own line. */
const MIN_CONTENT_WIDTH = 170;

interface ActivityEntryProps {
  /** A translated sentence with <b> tags. */
  markup: string;
  /** Plain text before the time. A ride's title belongs here, never in markup. */
  detail?: string;
  occurredAt: string;
  leading: ReactNode;
  /** Outside the pressable area, so it may hold a control. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function ActivityEntry({
  markup,
  detail,
  occurredAt,
  leading,
  trailing,
  onPress,
}: ActivityEntryProps) {
  const timeLabel = useFormatters().formatTimeAgo(occurredAt);
  const caption = detail ? `${detail} · ${timeLabel}` : timeLabel;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <Pressable
        role="button"
        aria-label={`${stripMarkup(markup)}, ${caption}`}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
        style={{ minWidth: MIN_CONTENT_WIDTH }}
      >
        <View className="items-center" style={{ width: LEADING_SIZE }}>
          {leading}
        </View>
        <View className="flex-1">
          <Sentence markup={markup} />
          <AppText variant="caption">{caption}</AppText>
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}
