import { createTransport } from "nodemailer";
import type { Mailer } from "../ports/Mailer";

/** Applies to each step of the SMTP dialogue, not to the whole delivery. */
const SMTP_TIMEOUT_MS = 20_000;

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
