import { MAX_UNREAD_EVENT_COUNT } from "@kickwatt/core/schemas/activity";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { AppText } from "../../../components/AppText";
import { IconButton } from "../../../components/IconButton";
import { FONT_FAMILIES } from "../../../theme/tokens";
import { useUnreadActivity } from "../api/activity";

const SWING_ANGLES_DEG = [18, -15, 10, -6, 0];
const SWING_STEP_MS = 90;

/** Swings once whenever unreadCount rises. */
function useSwingStyle(unreadCount: number) {
  const angleDeg = useSharedValue(0);
  const previousCount = useRef(unreadCount);

  useEffect(() => {
    if (unreadCount > previousCount.current) {
      angleDeg.set(
        withSequence(...SWING_ANGLES_DEG.map((angle) => withTiming(angle, { duration: SWING_STEP_MS }))),
      );
    }
    previousCount.current = unreadCount;
  }, [unreadCount, angleDeg]);

  return useAnimatedStyle(() => ({ transform: [{ rotate: `${angleDeg.get()}deg` }] }));
}

export function ActivityBell() {
  const { t } = useTranslation("activity");
  const unreadCount = useUnreadActivity().data?.events.length ?? 0;
  const swingStyle = useSwingStyle(unreadCount);
  const countLabel =
    unreadCount < MAX_UNREAD_EVENT_COUNT ? `${unreadCount}` : `${MAX_UNREAD_EVENT_COUNT - 1}+`;

  return (
    <View>
      <Animated.View style={swingStyle}>
        <IconButton
          icon={Bell}
          accessibilityLabel={unreadCount > 0 ? t("bellWithUnread", { unreadCount: countLabel }) : t("title")}
          onPress={() => router.navigate("/activity")}
        />
      </Animated.View>
      {unreadCount > 0 && (
        <View
          aria-hidden
          className="absolute right-0.5 top-0.5 items-center rounded-full bg-volt px-1"
          style={{ minWidth: 18, pointerEvents: "none" }}
        >
          <AppText
            color="onVolt"
            maxFontSizeMultiplier={1.2}
            style={{ fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 18 }}
          >
            {countLabel}
          </AppText>
        </View>
      )}
    </View>
  );
}
