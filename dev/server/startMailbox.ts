import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import { getListeningPort } from "./getListeningPort";

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** The sign-in link's token and the sign-in code, or empty strings. */
  token: string;
  code: string;
}

export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  mails: ReceivedMail[];
  stopMailbox(): Promise<void>;
}

async function parseMail(stream: NodeJS.ReadableStream): Promise<ReceivedMail> {
  const { to, subject = "", text = "" } = await PostalMime.parse(await buffer(stream));
  return {
    to: to?.[0]?.address ?? "",
    subject,
    text,
    token: /token=([\w-]+)/.exec(text)?.[1] ?? "",
    code: /^\d{6}$/m.exec(text)?.[0] ?? "",
  };
}

/** A real SMTP server on loopback that keeps the mails it receives. */
export async function startMailbox(): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onData(stream, _session, acknowledge) {
      parseMail(stream).then((mail) => {
        mails.unshift(mail);
        acknowledge();
      }, acknowledge);
    },
  });
  const port = await getListeningPort(smtpServer.listen(0, "127.0.0.1"));
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    mails,
    stopMailbox: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
