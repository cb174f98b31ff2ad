import type { PropsWithChildren } from "react";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";

/** Legal pages also open signed out, so children must not call useRider. */
export function LegalPage({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
