import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../../components/AppText";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { HoneycombBackdrop } from "../../../components/HoneycombBackdrop";

export function SignInHero() {
  const { t } = useTranslation("auth");
  const insets = useSafeAreaInsets();
  return (
    <View
      className="-mx-4 grow items-center justify-center gap-2 overflow-hidden py-6"
      style={{ marginTop: insets.top }}
    >
      <HoneycombBackdrop height={400} tone="primary" />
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
