import { LANGUAGES, type Language } from "@kickwatt/core/schemas/auth";
import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import * as de from "./locales/de";
import * as en from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

/** The first of the phone's preferred languages that the app has. */
function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? "en";
}

export function resolveLanguage(setting: Language | "system"): Language {
  return setting === "system" ? getDeviceLanguage() : setting;
}

export function initializeI18n(): void {
  void i18next.use(initReactI18next).init({
    resources: { en, de },
    lng: getDeviceLanguage(),
    fallbackLng: "en",
    defaultNS: "common",
    initAsync: false,
    interpolation: { escapeValue: false },
  });
}
