import { signInResponseSchema } from "@kickwatt/core/schemas/auth";
import { TEST_LOGIN_HANDLES } from "../../demo/testLogins";
import type { DevTools } from "../../entry/DevTools";
import { PanelButton, PanelRow, PanelSection } from "../controls";

export function LoginSection({ services: { session, publicApi } }: DevTools) {
  async function signInAs(handle: string | null) {
    await session.signOut();
    await session.signIn(
      await publicApi.sendRequest(signInResponseSchema, {
        method: "POST",
        path: "/dev/sessions",
        body: { handle },
      }),
    );
  }

  return (
    <PanelSection title="Test logins">
      <PanelRow>
        <PanelButton label="New rider" onPress={() => signInAs(null)} />
        <PanelButton label="Free rider" onPress={() => signInAs(TEST_LOGIN_HANDLES.free)} />
        <PanelButton label="Pro rider" onPress={() => signInAs(TEST_LOGIN_HANDLES.pro)} />
        <PanelButton label="End session" onPress={() => session.signOut()} />
      </PanelRow>
    </PanelSection>
  );
}
