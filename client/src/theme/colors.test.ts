import { describe, expect, test } from "vitest";
import { getTextColor, getTintedColors } from "./colors";
import { PALETTES } from "./tokens";

const TEXT_TOKENS = [
  "onSurface",
  "onSurfaceVariant",
  "placeholder",
  "primary",
  "volt",
  "warning",
  "error",
  "silver",
  "bronze",
];

/** WCAG 2 relative luminance. */
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["dark", 4.5],
  ["light", 4.5],
  ["highContrast", 7],
])("the %s theme reaches a contrast of %d", (themeName, minContrast) => {
  const palette = PALETTES[themeName];

  test.each(["background", "surface"])("for text on %s", (ground) => {
    expect(
      TEXT_TOKENS.filter(
        (token) => computeContrast(getTextColor(palette, token), palette[ground]) < minContrast,
      ),
    ).toEqual([]);
  });

  test("for text on chips", () => {
    const computeChipContrast = (token) =>
      computeContrast(...Object.values(getTintedColors(palette, palette[token])));

    expect(TEXT_TOKENS.filter((token) => computeChipContrast(token) < minContrast)).toEqual([]);
  });

  test("for the primary button", () => {
    expect(computeContrast(palette.onPrimary, palette.primary)).toBeGreaterThanOrEqual(minContrast);
  });

  test("for text on a volt fill", () => {
    expect(computeContrast(palette.onVolt, palette.volt)).toBeGreaterThanOrEqual(minContrast);
  });
});

test("the light theme's cards are lighter than its page", () => {
  expect(computeLuminance(PALETTES.light.surface)).toBeGreaterThan(
    computeLuminance(PALETTES.light.background),
  );
});

test("the light theme has the dark theme's yellow", () => {
  expect(PALETTES.light.volt).toBe(PALETTES.dark.volt);
});
