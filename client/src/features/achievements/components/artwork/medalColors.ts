import type { BadgeCode, BadgeTier } from "@kickwatt/core/schemas/badge";
import { mixColors } from "../../../../theme/colors";
import { AVATAR_COLORS, PALETTES, type ColorToken, type Palette } from "../../../../theme/tokens";

export const TIER_TONES: Record<BadgeTier, ColorToken> = { bronze: "bronze", silver: "silver", gold: "volt" };

export interface MedalColors {
  metal: string;
  highlight: string;
  shade: string;
  /** The field behind the emblem. */
  enamel: string;
}

/** A medal looks the same in every theme. The light theme's gold is a brown, chosen for text. */
const MEDAL_PALETTE = PALETTES.dark;

const [PINK, BLUE, VIOLET, TEAL, ORANGE, LIME] = AVATAR_COLORS;
const ENAMEL_HUES: Record<BadgeCode, string> = {
  distance: BLUE,
  rides: TEAL,
  longestRide: VIOLET,
  hexagons: MEDAL_PALETTE.primary,
  climb: mixColors(BLUE, VIOLET, 0.5),
  streak: mixColors(ORANGE, MEDAL_PALETTE.error, 0.7),
  voltsGiven: PINK,
  voltsReceived: LIME,
};

/** Shaded with grey, gold would turn olive. */
const SHADE_TINTS: Record<BadgeTier, string> = {
  bronze: mixColors(PALETTES.light.bronze, MEDAL_PALETTE.background, 0.35),
  silver: PALETTES.light.onSurfaceVariant,
  gold: PALETTES.light.bronze,
};

export function getMedalColors(code: BadgeCode, tier: BadgeTier): MedalColors {
  const metal = MEDAL_PALETTE[TIER_TONES[tier]];
  return {
    metal,
    highlight: mixColors(metal, MEDAL_PALETTE.onSurface, 0.6),
    shade: mixColors(metal, SHADE_TINTS[tier], 0.5),
    enamel: mixColors(MEDAL_PALETTE.background, ENAMEL_HUES[code], 0.24),
  };
}

export function getLockedMedalColors({ surface, onSurfaceVariant }: Palette): MedalColors {
  return {
    metal: mixColors(surface, onSurfaceVariant, 0.42),
    highlight: mixColors(surface, onSurfaceVariant, 0.55),
    shade: mixColors(surface, onSurfaceVariant, 0.24),
    enamel: surface,
  };
}
