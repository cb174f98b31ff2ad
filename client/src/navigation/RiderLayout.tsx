import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { RiderContext } from "../composition/useRider";
import { useSession } from "../features/auth/hooks/useSession";
import { RiderEffects } from "./RiderEffects";
import { useStackOptions } from "./useStackOptions";

/** The stack of every screen that needs a signed-in rider. */
export function RiderLayout() {
  const session = useSession();
  const stackOptions = useStackOptions();
  if (session.status !== "signedIn") return null;

  return (
    <RiderContext key={session.rider.profileId} value={session.rider}>
      <QueryClientProvider client={session.rider.queryClient}>
        <Stack screenOptions={stackOptions}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(modals)" options={{ presentation: "modal" }} />
          <Stack.Screen
            name="ride"
            dangerouslySingular
            options={{ orientation: "default", animation: "slide_from_bottom", gestureEnabled: false }}
          />
        </Stack>
        <RiderEffects />
      </QueryClientProvider>
    </RiderContext>
  );
}
