import { LEGAL_TEXTS } from "@kickwatt/core/legal/legalTexts";
import { LANGUAGES, type Language } from "@kickwatt/core/schemas/auth";
import type { Operator } from "@kickwatt/core/schemas/operator";
import escapeHtml from "escape-html";
import { renderMark, renderPage } from "./page";

export const LEGAL_PAGES = [
  { name: "privacy", path: "/privacy" },
  { name: "terms", path: "/terms" },
  { name: "accountDeletion", path: "/delete-account" },
] as const;

type LegalPageName = (typeof LEGAL_PAGES)[number]["name"];

const STYLE = `
  body { max-width: 680px; margin: auto; padding: 16px 20px 48px; line-height: 1.6; overflow-wrap: break-word; }
  header { display: flex; align-items: center; gap: 8px; }
  header strong { flex: 1; font-size: 22px; }
  nav { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px; }
  nav a { padding: 10px 16px; border: 1px solid #334155; border-radius: 22px; color: inherit; font-size: 14px; font-weight: 600; text-decoration: none; }
  nav a[aria-current] { border-color: #4ade80; background: #4ade80; color: #052e16; }
  h1 { margin: 28px 0 16px; font-size: clamp(24px, 7vw, 34px); line-height: 1.2; }
  h2 { margin: 32px 0 8px; font-size: 19px; }
  p { margin: 8px 0; color: #cbd5e1; }
  a { padding: 10px 0; color: #4ade80; }
  aside, address { margin: 16px 0; padding: 16px 20px; border-radius: 16px; }
  aside { background: #4ade8026; }
  address { border: 1px solid #334155; background: #1e293b; font-style: normal; white-space: pre-line; }`;

function renderNavigation(currentName: LegalPageName, language: Language): string {
  const languageLinks = LANGUAGES.filter((other) => other !== language).map(
    (other) =>
      `<a href="?language=${other}" lang="${other}">${escapeHtml(LEGAL_TEXTS[other].languageName)}</a>`,
  );
  // The links are relative, because PUBLIC_URL can have a path.
  const pageLinks = LEGAL_PAGES.map(({ name, path }) => {
    const currentAttribute = name === currentName ? ' aria-current="page"' : "";
    return `<a href=".${path}?language=${language}"${currentAttribute}>${escapeHtml(LEGAL_TEXTS[language][name].title)}</a>`;
  });
  return `<header>${renderMark(36)}<strong>Kickwatt</strong>${languageLinks.join("")}</header>
<nav>${pageLinks.join("")}</nav>`;
}

function renderSection({ title, paragraphs }: { title: string; paragraphs: string[] }): string {
  return `<h2>${escapeHtml(title)}</h2>${paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join("")}`;
}

function renderOperator({ name, address, email }: Operator): string {
  const lines = [
    name && `<strong>${escapeHtml(name)}</strong>`,
    address && escapeHtml(address),
    `<a href="mailto:${escapeHtml(email)}">${escapeHtml(email)}</a>`,
  ];
  return `<address>${lines.filter(Boolean).join("<br>")}</address>`;
}

export function renderLegalPage(name: LegalPageName, language: Language, operator: Operator): string {
  const texts = LEGAL_TEXTS[language];
  const { title, summary, sections, lastUpdated } = texts[name];
  const bodyHtml = `${renderNavigation(name, language)}
<main>
  <h1>${escapeHtml(title)}</h1>
  <aside><strong>${escapeHtml(texts.summaryTitle)}</strong><br>${escapeHtml(summary)}</aside>
  ${sections.map(renderSection).join("\n  ")}
  ${renderSection({ title: texts.operator.title, paragraphs: [texts.operator.intro] })}
  ${renderOperator(operator)}
  <p><small>${escapeHtml(lastUpdated)}</small></p>
</main>`;
  return renderPage({ language, title: `${title} · Kickwatt`, style: STYLE, bodyHtml, isIndexed: true });
}
