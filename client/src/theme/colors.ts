import type { ColorToken, Palette } from "./tokens";

/** Mixes two #rrggbb colours. A fraction of 0 returns from, and 1 returns to. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const fromChannel = parseInt(from.slice(offset, offset + 2), 16);
    const toChannel = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(fromChannel + (toChannel - fromChannel) * fraction)
      .toString(16)
      .padStart(2, "0");
  });
  return `#${channels.join("")}`;
}

/** The colour of text or a line icon in tone. */
export function getTextColor(palette: Palette, tone: ColorToken): string {
  return tone === "volt" ? palette.voltText : palette[tone];
}

/** A surface tinted with color, and a variant of color that keeps a contrast of 4.5:1 on it. */
export function getTintedColors(palette: Palette, color: string): { background: string; foreground: string } {
  if (color === palette.volt) return { background: palette.voltTint, foreground: palette.voltText };
  return {
    background: mixColors(palette.surface, color, 0.15),
    foreground: mixColors(color, palette.onSurface, 0.16),
  };
}
