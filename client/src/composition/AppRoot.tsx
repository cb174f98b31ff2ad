import "../../global.css";
import { ExpoRoot } from "expo-router";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { getLaunchPath } from "../features/recording/startLink/core/launchPath";
import { AppProviders } from "./AppProviders";
import type { AppServices } from "./createAppServices";
import { routeContext } from "./routeContext";
import { useServices } from "../services/useServices";

void preventAutoHideAsync();

/** The launch path is passed in because on Android the router gives up on it after 150 ms, and follows a replayed link. */
function AppRouter() {
  const { links } = useServices();
  const [launchPath] = useState(() => getLaunchPath(links.getLaunchLink()));
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return <ExpoRoot context={routeContext} location={launchPath} />;
}

export function AppRoot({ services }: { services: AppServices }) {
  return (
    <AppProviders services={services}>
      <AppRouter />
    </AppProviders>
  );
}
