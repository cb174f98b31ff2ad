// SCAFFOLD(report)
export type WeatherProvider = object;
