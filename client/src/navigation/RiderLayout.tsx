import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { RiderContext } from "../services/useRider";
import { useSession } from "../features/auth/hooks/useSession";
import { UploadQueueContext } from "../features/upload/hooks/useUploadQueue";
import { VoltQueueContext } from "../features/volts/hooks/useVoltQueue";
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
        <UploadQueueContext value={session.rider.uploadQueue}>
          <VoltQueueContext value={session.rider.voltQueue}>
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
          </VoltQueueContext>
        </UploadQueueContext>
      </QueryClientProvider>
    </RiderContext>
  );
}
