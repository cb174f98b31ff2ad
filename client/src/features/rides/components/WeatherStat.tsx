import type { Ride } from "@kickwatt/core/schemas/ride";
import { useTranslation } from "react-i18next";
import { Stat } from "../../../components/Stat";
import { useFormatters } from "../../../services/useFormatters";
import { useHasWeatherTimedOut } from "../hooks/useHasWeatherTimedOut";

interface WeatherStatProps {
  ride: Pick<Ride, "weather" | "endedAt">;
  className?: string;
}

/** The temperature above the condition and the wind. A screen that shows it also shows WeatherAttribution. */
export function WeatherStat({ ride: { weather, endedAt }, className }: WeatherStatProps) {
  const { t } = useTranslation("rides");
  const { formatTemperature, formatSpeedLabel } = useFormatters();
  const hasTimedOut = useHasWeatherTimedOut(endedAt);
  if (!weather) {
    return (
      <Stat
        className={className}
        value="–"
        label={t(hasTimedOut ? "weather.unavailable" : "weather.loading")}
      />
    );
  }

  const label = t("weather.summary", {
    condition: t(`weather.condition.${weather.condition}`),
    windSpeed: formatSpeedLabel(weather.windKph, 0),
  });
  return <Stat className={className} label={label} {...formatTemperature(weather.tempC)} />;
}
