import type { Ride } from "@kickwatt/core/schemas/ride";
import Cloud from "lucide-react-native/icons/cloud";
import CloudDrizzle from "lucide-react-native/icons/cloud-drizzle";
import CloudFog from "lucide-react-native/icons/cloud-fog";
import CloudHail from "lucide-react-native/icons/cloud-hail";
import CloudLightning from "lucide-react-native/icons/cloud-lightning";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import CloudSnow from "lucide-react-native/icons/cloud-snow";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Sun from "lucide-react-native/icons/sun";
import Thermometer from "lucide-react-native/icons/thermometer";
import { useTranslation } from "react-i18next";
import { joinQuantity } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import { useHasWeatherTimedOut } from "../hooks/useHasWeatherTimedOut";
import { IconCaption } from "./IconCaption";

const CONDITION_ICONS = {
  clear: Sun,
  partlyCloudy: CloudSun,
  cloudy: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  rain: CloudRain,
  freezingRain: CloudHail,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
};

/** The condition, the temperature and the wind. A screen that shows it also shows WeatherAttribution. */
export function WeatherCaption({ ride: { weather, endedAt } }: { ride: Pick<Ride, "weather" | "endedAt"> }) {
  const { t } = useTranslation("rides");
  const { formatTemperature, formatSpeedLabel } = useFormatters();
  const hasTimedOut = useHasWeatherTimedOut(endedAt);
  if (!weather) {
    return (
      <IconCaption icon={Thermometer} text={t(hasTimedOut ? "weather.unavailable" : "weather.loading")} />
    );
  }

  const text = t("weather.summary", {
    temperature: joinQuantity(formatTemperature(weather.tempC)),
    windSpeed: formatSpeedLabel(weather.windKph, 0),
  });
  return (
    <IconCaption
      icon={CONDITION_ICONS[weather.condition]}
      text={text}
      accessibilityLabel={`${t(`weather.condition.${weather.condition}`)}, ${text}`}
    />
  );
}
