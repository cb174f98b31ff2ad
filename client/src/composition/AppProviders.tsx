import { QueryClientProvider } from "@tanstack/react-query";
import { changeLanguage } from "i18next";
import { useEffect, useState, type PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { createQueryClient } from "../api/queryClient";
import { SessionManagerContext } from "../features/auth/hooks/useSession";
import { RecorderContext } from "../features/recording/hooks/useRecorder";
import { ThemeProvider } from "../theme/ThemeProvider";
import { useAppFonts } from "../theme/useAppFonts";
import type { AppServices } from "./createAppServices";
import { useAppearance } from "./useAppearance";
import { ServicesContext } from "../services/useServices";

/** Renders children, and so lets the router hide the splash screen, once fonts and session are loaded. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: AppServices }>) {
  const session = useStore(services.session.store);
  const areFontsReady = useAppFonts();
  const { themeName, language } = useAppearance(session);
  const [signedOutQueryClient] = useState(createQueryClient);

  useEffect(() => {
    void changeLanguage(language);
  }, [language]);

  if (!areFontsReady || session.status === "restoring") return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ServicesContext value={services}>
        <SessionManagerContext value={services.session}>
          <RecorderContext value={services.recorder}>
            <QueryClientProvider client={signedOutQueryClient}>
              <ThemeProvider themeName={themeName}>{children}</ThemeProvider>
            </QueryClientProvider>
          </RecorderContext>
        </SessionManagerContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
