// SCAFFOLD(report)
export const fakeWeatherProvider = {};
