import { hasProAccess } from "@kickwatt/core/entitlement/proFeatures";
import type { Language } from "@kickwatt/core/schemas/auth";
import { useColorScheme } from "react-native";
import { createStore, useStore } from "zustand";
import type { SessionState } from "../features/auth/SessionManager";
import { DEFAULT_SETTINGS } from "../services/settings/settings";
import { resolveLanguage } from "../i18n/initializeI18n";
import type { ThemeName } from "../theme/tokens";

const SIGNED_OUT_STORES = {
  settingsStore: createStore(() => DEFAULT_SETTINGS),
  profileStore: createStore(() => ({ isPro: false, proUntil: null })),
};

/** Resolves the theme and language settings of the signed-in rider, or the defaults when there is none. */
export function useAppearance(session: SessionState): { themeName: ThemeName; language: Language } {
  const { settingsStore, profileStore } = session.status === "signedIn" ? session.rider : SIGNED_OUT_STORES;
  const theme = useStore(settingsStore, (settings) => settings.theme);
  const language = useStore(settingsStore, (settings) => settings.language);
  const isPro = useStore(profileStore, (profile) => hasProAccess(profile, Date.now()));
  const systemTheme = useColorScheme() === "light" ? "light" : "dark";

  const selectedTheme = theme === "system" ? systemTheme : theme;
  return {
    themeName: selectedTheme === "highContrast" && !isPro ? "dark" : selectedTheme,
    language: resolveLanguage(language),
  };
}
