// SCAFFOLD(report)
import type { WeatherProvider } from "../ports/WeatherProvider";
export function createOpenMeteoWeatherProvider(_apiUrl: string): WeatherProvider {
  return {};
}
