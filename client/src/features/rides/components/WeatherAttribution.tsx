import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { showErrorToast } from "../../../components/showToast";
import { TextLink } from "../../../components/TextLink";

const OPEN_METEO_URL = "https://open-meteo.com/";

/** Open-Meteo's licence requires this link wherever its data is shown. */
export function WeatherAttribution() {
  const { t } = useTranslation("rides");
  return (
    <View className="items-center">
      <TextLink
        label={t("weather.attribution")}
        onPress={() => Linking.openURL(OPEN_METEO_URL).catch(showErrorToast)}
      />
    </View>
  );
}
