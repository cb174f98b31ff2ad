import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { ProChip } from "../../../services/pro/ProChip";
import { ProUpsell } from "../../../services/pro/ProUpsell";
import { useIsPro } from "../../../services/pro/useIsPro";
import { TILE_ICONS } from "../components/tileIcons";
import { TileLayoutEditor } from "../components/TileLayoutEditor";
import { DEFAULT_RIDE_TILES, RIDE_TILE_KINDS } from "../../../services/settings/rideTiles";
import { useTileLabel } from "../hooks/useRideTiles";

export function RideLayoutScreen() {
  const { t } = useTranslation("recording", { keyPrefix: "layout" });
  const getLabel = useTileLabel();
  const isPro = useIsPro();
  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      {isPro ? (
        <TileLayoutEditor />
      ) : (
        <ScrollContent>
          <ProUpsell
            feature="customRideScreen"
            icon={LayoutGrid}
            title={t("upsellTitle")}
            message={t("summary")}
          />
          <Card className="py-2">
            {RIDE_TILE_KINDS.map((kind) => (
              <ListRow
                key={kind}
                icon={TILE_ICONS[kind]}
                title={getLabel(kind)}
                trailing={!DEFAULT_RIDE_TILES.includes(kind) && <ProChip />}
              />
            ))}
          </Card>
        </ScrollContent>
      )}
    </Screen>
  );
}
