import { useTranslation } from "react-i18next";
import { useIsPro } from "../../../services/pro/useIsPro";
import { useSetting } from "../../../services/settings/useSetting";
import { DEFAULT_RIDE_TILES, type RideTileKind } from "../../../services/settings/rideTiles";

/** A free rider gets the default tiles. A stored layout returns with Pro. */
export function useRideTiles(): RideTileKind[] {
  const [tiles] = useSetting("rideTiles");
  return useIsPro() ? tiles : DEFAULT_RIDE_TILES;
}

export function useTileLabel(): (kind: RideTileKind) => string {
  const { t } = useTranslation();
  return (kind) => (kind === "clock" ? t("clock", { ns: "recording" }) : t(`metrics.${kind}`));
}
