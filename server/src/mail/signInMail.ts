import { SIGN_IN_LIFETIME_MINUTES, type Language } from "@kickwatt/core/schemas/auth";
import escapeHtml from "escape-html";
import type { Mail } from "../ports/Mailer";

const TEXTS = {
  en: {
    subject: "Sign in to Kickwatt",
    linkPrompt: "Open this link on your phone to sign in:",
    codePrompt: "Or enter this code in the app:",
    footer: `The link and the code work once, for ${SIGN_IN_LIFETIME_MINUTES} minutes. If you did not ask to sign in, ignore this mail.`,
  },
  de: {
    subject: "Bei Kickwatt anmelden",
    linkPrompt: "Öffne diesen Link auf deinem Handy, um dich anzumelden:",
    codePrompt: "Oder gib diesen Code in der App ein:",
    footer: `Link und Code gelten einmal und ${SIGN_IN_LIFETIME_MINUTES} Minuten lang. Wenn du dich nicht anmelden wolltest, ignoriere diese E-Mail.`,
  },
};

interface SignInMailOptions {
  email: string;
  language: Language;
  linkUrl: string;
  code: string;
}

export function createSignInMail({ email, language, linkUrl, code }: SignInMailOptions): Mail {
  const { subject, linkPrompt, codePrompt, footer } = TEXTS[language];
  return {
    to: email,
    subject,
    text: `${linkPrompt}\n${linkUrl}\n\n${codePrompt}\n${code}\n\n${footer}\n`,
    html: `<div style="font-family:system-ui,sans-serif;max-width:420px;margin:auto;color:#0f172a">
  <h1>Kickwatt</h1>
  <p>${linkPrompt}</p>
  <p><a href="${escapeHtml(linkUrl)}" style="display:inline-block;padding:14px 24px;border-radius:16px;background:#15803d;color:#fff;font-weight:700;text-decoration:none">${subject}</a></p>
  <p>${codePrompt}</p>
  <p style="font-size:32px;font-weight:700;letter-spacing:6px">${escapeHtml(code)}</p>
  <p style="color:#475569">${footer}</p>
</div>`,
  };
}
