import type { BadgeCode, BadgeTier } from "@kickwatt/core/schemas/badge";
import { mixColors } from "../../../../theme/colors";
import { AVATAR_COLORS, PALETTES, type ColorToken, type Palette } from "../../../../theme/tokens";

export const TIER_TONES: Record<BadgeTier, ColorToken> = { bronze: "bronze", silver: "silver", gold: "volt" };

export interface MetalColors {
  metal: string;
  highlight: string;
  shade: string;
}

export interface MedalColors extends MetalColors {
  /** The field behind the emblem. */
  enamel: string;
}

/** A medal looks the same in every theme. */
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

export function getMetalColors(tier: BadgeTier): MetalColors {
  const metal = MEDAL_PALETTE[TIER_TONES[tier]];
  return {
    metal,
    highlight: mixColors(metal, MEDAL_PALETTE.onSurface, 0.6),
    shade: mixColors(metal, SHADE_TINTS[tier], 0.5),
  };
}

export function getMedalColors(code: BadgeCode, tier: BadgeTier): MedalColors {
  return { ...getMetalColors(tier), enamel: mixColors(MEDAL_PALETTE.background, ENAMEL_HUES[code], 0.24) };
}

export function getLockedMedalColors({ surface, onSurfaceVariant }: Palette): MedalColors {
  return {
    metal: mixColors(surface, onSurfaceVariant, 0.42),
    highlight: mixColors(surface, onSurfaceVariant, 0.55),
    shade: mixColors(surface, onSurfaceVariant, 0.24),
    enamel: surface,
  };
}
