import { expect, test } from "vitest";
import { LEGAL_TEXTS } from "./legalTexts";

test.each(["privacy", "terms", "accountDeletion"])(
  "%s has the same paragraphs in German as in English",
  (name) => {
    const countParagraphs = (texts) => texts[name].sections.map(({ paragraphs }) => paragraphs.length);

    expect(countParagraphs(LEGAL_TEXTS.de)).toEqual(countParagraphs(LEGAL_TEXTS.en));
  },
);
