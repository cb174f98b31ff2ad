import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { AppText } from "../../../components/AppText";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { HexagonGrid } from "../../../components/map/HexagonGrid";
import { useTheme } from "../../../theme/useTheme";

const BACKDROP_HEIGHT = 400;

export function SignInHero() {
  const { t } = useTranslation("auth");
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="-mx-4 grow items-center justify-center gap-2 overflow-hidden py-6"
      style={{ marginTop: insets.top }}
    >
      <View aria-hidden className="absolute">
        <Svg width={width} height={BACKDROP_HEIGHT}>
          <Defs>
            <RadialGradient id="heroFade">
              <Stop offset="0" stopColor={colors.background} stopOpacity={0.35} />
              <Stop offset="1" stopColor={colors.background} />
            </RadialGradient>
          </Defs>
          <HexagonGrid width={width} height={BACKDROP_HEIGHT} radius={30} color={colors.primary} />
          <Rect width={width} height={BACKDROP_HEIGHT} fill="url(#heroFade)" />
        </Svg>
      </View>
      <HexagonIcon size={104} />
      <AppText role="heading" variant="display" className="mt-2" style={{ fontSize: 36, lineHeight: 44 }}>
        Kickwatt
      </AppText>
      <AppText color="onSurfaceVariant" className="max-w-72 text-center">
        {t("tagline")}
      </AppText>
    </View>
  );
}
