import Gauge from "lucide-react-native/icons/gauge";
import MapIcon from "lucide-react-native/icons/map";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { RIDE_VIEWS, type RideView } from "../../../services/settings/settings";
import { useSetting } from "../../../services/settings/useSetting";
import { FONT_FAMILIES, TOUCH_TARGETS, type ColorToken } from "../../../theme/tokens";
import { useTheme } from "../../../theme/useTheme";

const DIGITS_ICON_FONT = { fontFamily: FONT_FAMILIES.figure, fontSize: 22, lineHeight: 27 };

function RideViewIcon({ view, tone }: { view: RideView; tone: ColorToken }) {
  const { colors } = useTheme();
  if (view === "gauge") return <Gauge size={22} color={colors[tone]} />;
  if (view === "map") return <MapIcon size={22} color={colors[tone]} />;
  return (
    <AppText color={tone} allowFontScaling={false} style={DIGITS_ICON_FONT}>
      24
    </AppText>
  );
}

/** Selects the gauge, the digits or the map. The touch targets are higher than the track that is drawn. */
export function RideViewSwitch({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation("recording", { keyPrefix: "views" });
  const [selectedView, selectView] = useSetting("rideView");
  return (
    <View
      role="radiogroup"
      aria-label={t("label")}
      className="shrink flex-row px-1"
      style={{ width: RIDE_VIEWS.length * TOUCH_TARGETS.riding, opacity: isDisabled ? 0.45 : 1 }}
    >
      <View className="absolute inset-x-0 inset-y-2 rounded-control border border-outline bg-surface" />
      {RIDE_VIEWS.map((view) => (
        <Pressable
          key={view}
          role="radio"
          aria-label={t(view)}
          aria-checked={view === selectedView}
          disabled={isDisabled}
          onPress={() => selectView(view)}
          className="flex-1 py-3 active:opacity-70"
          style={{ height: TOUCH_TARGETS.riding }}
        >
          <View
            className={`grow items-center justify-center rounded-xl ${view === selectedView ? "bg-primary" : "bg-surface"}`}
          >
            <RideViewIcon view={view} tone={view === selectedView ? "onPrimary" : "onSurfaceVariant"} />
          </View>
        </Pressable>
      ))}
    </View>
  );
}
