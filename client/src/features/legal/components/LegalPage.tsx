import { Redirect } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import type { PropsWithChildren } from "react";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { useEntryPath } from "../../auth/hooks/useEntryPath";
import { useSession } from "../../auth/hooks/useSession";

/** Legal pages also open signed out, so children must not call useRider. */
export function LegalPage({ title, children }: PropsWithChildren<{ title: string }>) {
  const isSignedIn = useSession().status === "signedIn";
  const hasHistory = useNavigationState((state) => state.routes.length > 1);
  const entryPath = useEntryPath();
  // Without history, as after the session has expired, Back leads to Home, which needs a signed-in rider.
  if (!isSignedIn && !hasHistory) return <Redirect href={entryPath} />;

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
