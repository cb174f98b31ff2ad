import { router } from "expo-router";
import { useState } from "react";
import { z } from "zod";
import type { DevTools } from "../../entry/DevTools";
import { PanelButton, PanelRow, PanelSection, PanelText } from "../controls";

const mailListSchema = z.array(z.object({ to: z.string(), code: z.string(), token: z.string() }));

export function MailboxSection({ services }: DevTools) {
  const [mails, setMails] = useState<z.infer<typeof mailListSchema> | null>(null);

  async function fetchMails() {
    setMails(await services.publicApi.sendRequest(mailListSchema, { method: "GET", path: "/dev/mails" }));
  }

  return (
    <PanelSection title="Mailbox">
      <PanelRow>
        <PanelButton label="Fetch mail" onPress={fetchMails} />
        {mails?.length === 0 && <PanelText>No mail yet.</PanelText>}
      </PanelRow>
      {mails?.map(({ to, code, token }) => (
        <PanelRow key={token}>
          <PanelText>{`${to}: ${code}`}</PanelText>
          <PanelButton label="Open link" onPress={() => router.push(`/link/sign-in?token=${token}`)} />
        </PanelRow>
      ))}
    </PanelSection>
  );
}
