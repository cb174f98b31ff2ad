import { APP_SCHEME } from "@kickwatt/core/links/startLink";
import type { Language } from "@kickwatt/core/schemas/auth";
import escapeHtml from "escape-html";

interface AppLinkPage {
  language: Language;
  title: string;
  message: string;
  /** The path and query that the app opens, without a leading slash. */
  appPath: string;
}

const BUTTON_LABELS = { en: "Open Kickwatt", de: "Kickwatt öffnen" };

/** The page that a browser shows for a link that the system did not hand to the app. */
export function renderAppLinkPage({ language, title, message, appPath }: AppLinkPage): string {
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)}</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #0f172a; color: #f8fafc; font-family: Inter, system-ui, sans-serif; }
  main { max-width: 340px; padding: 24px; text-align: center; }
  p { color: #94a3b8; line-height: 1.5; }
  a { display: block; margin-top: 28px; padding: 16px; border-radius: 16px; background: #4ade80; color: #052e16; font-weight: 700; text-decoration: none; }
</style>
<main>
  <svg width="88" height="88" viewBox="0 0 100 100" aria-hidden="true">
    <path d="M50 4 90 27v46L50 96 10 73V27z" fill="#4ade8026" stroke="#4ade80" stroke-width="5" stroke-linejoin="round"/>
    <path d="M55 24 33 55h14l-3 21 23-32H52z" fill="#4ade80"/>
  </svg>
  <h1>${escapeHtml(title)}</h1>
  <p>${escapeHtml(message)}</p>
  <a href="${escapeHtml(`${APP_SCHEME}://${appPath}`)}">${BUTTON_LABELS[language]}</a>
</main>
</html>`;
}
