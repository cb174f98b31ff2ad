import { expect, test } from "vitest";
import { computeAnnualSavingPercent, formatPrice } from "./pricing";

test.each([
  { price: 3.99, currency: "EUR", language: "en", expected: "€3.99" },
  { price: 3.99, currency: "EUR", language: "de", expected: "3,99\u00a0€" },
  { price: 600, currency: "JPY", language: "en", expected: "¥600" },
])("formats $price $currency in $language", ({ language, expected, ...product }) => {
  expect(formatPrice(product, language)).toBe(expected);
});

test.each([
  { monthlyPrice: 3.99, annualPrice: 29.99, expectedPercent: 37 },
  { monthlyPrice: 5, annualPrice: 50, expectedPercent: 16 },
  { monthlyPrice: 5, annualPrice: 70, expectedPercent: 0 },
])(
  "$annualPrice a year saves $expectedPercent% against $monthlyPrice a month",
  ({ monthlyPrice, annualPrice, expectedPercent }) => {
    const savingPercent = computeAnnualSavingPercent([
      { period: "month", price: monthlyPrice },
      { period: "year", price: annualPrice },
    ]);

    expect(savingPercent).toBe(expectedPercent);
  },
);

test("computes no saving without a monthly product", () => {
  expect(computeAnnualSavingPercent([{ period: "year", price: 29.99 }])).toBe(0);
});
