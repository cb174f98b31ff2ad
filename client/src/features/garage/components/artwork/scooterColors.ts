import { mixColors } from "../../../../theme/colors";
import { DARK_PALETTE, type Palette } from "../../../../theme/tokens";

export interface ScooterColors {
  paint: string;
  paintShade: string;
  metal: string;
  highlight: string;
  shade: string;
  rubber: string;
  /** The inside of a wheel. */
  recess: string;
  headlight: string;
  tailLight: string;
  /** The hexagon behind the scooter. */
  backdrop: string;
  backdropDetail: string;
}

/** The scooter looks the same in every theme, and only its backdrop follows palette. */
export function getScooterColors(paint: string, palette: Palette): ScooterColors {
  const { background, onSurface, onSurfaceVariant, volt, error } = DARK_PALETTE;
  return {
    paint,
    paintShade: mixColors(paint, background, 0.35),
    metal: onSurfaceVariant,
    highlight: mixColors(onSurfaceVariant, onSurface, 0.75),
    shade: mixColors(onSurfaceVariant, background, 0.32),
    rubber: mixColors(onSurfaceVariant, background, 0.55),
    recess: background,
    headlight: volt,
    tailLight: error,
    backdrop: mixColors(palette.background, paint, 0.16),
    backdropDetail: mixColors(palette.background, paint, 0.3),
  };
}
