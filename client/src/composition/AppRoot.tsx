import "../../global.css";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { AppProviders } from "./AppProviders";
import type { AppServices } from "./createAppServices";

const routeContext = require.context("../../app", true, /\.tsx?$/);

// RootLayout hides it.
void preventAutoHideAsync();

export function AppRoot({ services }: { services: AppServices }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
