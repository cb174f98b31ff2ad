import { Stack } from "expo-router";
import { ToastHost } from "../components/ToastHost";
import { useLinkDeferral } from "../features/auth/hooks/useLinkDeferral";
import { useSession } from "../features/auth/hooks/useSession";
import { useStackOptions } from "./useStackOptions";

export function RootLayout() {
  const { status } = useSession();
  useLinkDeferral();

  return (
    <>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={status === "signedIn"}>
          <Stack.Screen name="(rider)" />
        </Stack.Protected>
        <Stack.Protected guard={status === "onboarding"}>
          <Stack.Screen name="(auth)/onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={status === "signedOut"}>
          <Stack.Screen name="(auth)/sign-in" />
          <Stack.Screen name="(auth)/check-mail" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </>
  );
}
