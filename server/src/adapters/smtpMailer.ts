import { createTransport } from "nodemailer";
import type { Mailer } from "../ports/Mailer";

/** Under the app's 10 s request timeout, so that a mail outage reaches the rider as one. */
const SMTP_TIMEOUT_MS = 7000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
