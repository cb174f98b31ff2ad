import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useFormatters } from "../../../services/useFormatters";
import { stripMarkup } from "../core/activityMessages";
import { Sentence } from "./Sentence";

export const LEADING_SIZE = 44;
const LEADING_GAP = 12;
const MIN_TEXT_WIDTH = 114;

interface ActivityEntryProps {
  /** A translated sentence with <b> tags. */
  markup: string;
  /** Keeps a sentence of this width on one line, by wrapping trailing to its own line. */
  minSentenceWidth?: number;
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
  minSentenceWidth = 0,
  detail,
  occurredAt,
  leading,
  trailing,
  onPress,
}: ActivityEntryProps) {
  const timeLabel = useFormatters().formatTimeAgo(occurredAt);
  const caption = detail ? `${detail} · ${timeLabel}` : timeLabel;
  const minWidth = LEADING_SIZE + LEADING_GAP + Math.max(MIN_TEXT_WIDTH, minSentenceWidth);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <Pressable
        role="button"
        aria-label={`${stripMarkup(markup)}, ${caption}`}
        onPress={onPress}
        className="flex-1 flex-row items-center py-2 active:opacity-60"
        style={{ gap: LEADING_GAP, minWidth }}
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
