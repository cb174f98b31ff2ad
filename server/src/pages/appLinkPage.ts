import { APP_SCHEME } from "@kickwatt/core/links/startLink";
import type { Language } from "@kickwatt/core/schemas/auth";
import escapeHtml from "escape-html";
import { renderMark, renderPage } from "./page";

interface AppLinkPage {
  language: Language;
  title: string;
  message: string;
  /** The path and query that the app opens, without a leading slash. */
  appPath: string;
}

const BUTTON_LABELS = { en: "Open Kickwatt", de: "Kickwatt öffnen" };

const STYLE = `
  body { min-height: 100vh; display: grid; place-items: center; }
  main { max-width: 340px; padding: 24px; text-align: center; }
  p { color: #94a3b8; line-height: 1.5; }
  a { display: block; margin-top: 28px; padding: 16px; border-radius: 16px; background: #4ade80; color: #052e16; font-weight: 700; text-decoration: none; }`;

/** The page that a browser shows for a link that the system did not hand to the app. */
export function renderAppLinkPage({ language, title, message, appPath }: AppLinkPage): string {
  const bodyHtml = `<main>
  ${renderMark(88)}
  <h1>${escapeHtml(title)}</h1>
  <p>${escapeHtml(message)}</p>
  <a href="${escapeHtml(`${APP_SCHEME}://${appPath}`)}">${BUTTON_LABELS[language]}</a>
</main>`;
  return renderPage({ language, title, style: STYLE, bodyHtml, isIndexed: false });
}
