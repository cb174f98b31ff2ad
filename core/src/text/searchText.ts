/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
};

/** Splits text into lower-case words without accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  return text
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .replace(/[ßæœøłđı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== "");
}

/** Maps "São Paulo", "sao-paulo" and "SAOPAULO" to one key. */
export function createSearchKey(text: string): string {
  return splitSearchWords(text).join("");
}
