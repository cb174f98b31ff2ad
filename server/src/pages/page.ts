import type { Language } from "@kickwatt/core/schemas/auth";
import escapeHtml from "escape-html";

interface Page {
  language: Language;
  title: string;
  /** CSS rules after the shared colours and font. */
  style: string;
  bodyHtml: string;
  /** False keeps the page out of search engines. */
  isIndexed: boolean;
}

/** The bolt in a hexagon. */
export function renderMark(sizePx: number): string {
  return `<svg width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100" aria-hidden="true">
  <path d="M50 4 90 27v46L50 96 10 73V27z" fill="#4ade8026" stroke="#4ade80" stroke-width="5" stroke-linejoin="round"/>
  <path d="M55 24 33 55h14l-3 21 23-32H52z" fill="#4ade80"/>
</svg>`;
}

export function renderPage({ language, title, style, bodyHtml, isIndexed }: Page): string {
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="${isIndexed ? "index" : "noindex"}">
<title>${escapeHtml(title)}</title>
<style>
  body { margin: 0; background: #0f172a; color: #f8fafc; font-family: Inter, system-ui, sans-serif; }${style}
</style>
${bodyHtml}
</html>`;
}
