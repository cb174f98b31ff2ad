import { codes } from "currency-codes";

/** XCG was introduced after the library's edition of ISO 4217. */
const CURRENCY_CODES = new Set([...codes(), "XCG"]);

const DOLLARS = ["USD", "CAD", "AUD", "NZD", "SGD", "HKD", "TWD", "MXN", "ARS", "CLP", "COP", "UYU"];

/** What riders type beside an amount, in lower case and without a full stop. */
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    "€": ["EUR"],
    euro: ["EUR"],
    euros: ["EUR"],
    "£": ["GBP"],
    $: DOLLARS,
    dollar: DOLLARS,
    dollars: DOLLARS,
    us$: ["USD"],
    r$: ["BRL"],
    fr: ["CHF"],
    franken: ["CHF"],
    kr: ["SEK", "NOK", "DKK", "ISK"],
    zł: ["PLN"],
    kč: ["CZK"],
    "¥": ["JPY", "CNY"],
    "₹": ["INR"],
    "₩": ["KRW"],
    "₺": ["TRY"],
    "₪": ["ILS"],
  }),
);

/** True for an upper-case ISO 4217 code. */
export function isCurrencyCode(code: string): boolean {
  return CURRENCY_CODES.has(code);
}

/** The codes that a symbol, a name or a code can stand for: one for "€" or "chf", several for "$", none for "km". */
export function listCurrencyCodes(symbol: string): string[] {
  const code = symbol.toUpperCase();
  return isCurrencyCode(code) ? [code] : (CURRENCIES_BY_SYMBOL.get(symbol.toLowerCase()) ?? []);
}
