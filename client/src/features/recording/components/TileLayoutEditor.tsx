import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { ScrollContent } from "../../../components/ScrollContent";
import { useContentPadding } from "../../../components/useContentPadding";
import { useLayoutSize } from "../../../components/useLayoutSize";
import { useHaptics } from "../../../services/useHaptics";
import { useSetting } from "../../../services/settings/useSetting";
import {
  DEFAULT_RIDE_TILES,
  moveTile,
  replaceTile,
  RIDE_TILE_KINDS,
  type RideTileKind,
} from "../../../services/settings/rideTiles";
import { TILE_GAP, TILE_HEIGHT } from "../core/tileGrid";
import { useTileLabel } from "../hooks/useRideTiles";
import { DraggableTile } from "./DraggableTile";
import { TILE_ICONS } from "./tileIcons";

/** Every change is stored at once. */
export function TileLayoutEditor() {
  const { t } = useTranslation("recording", { keyPrefix: "layout" });
  const getLabel = useTileLabel();
  const playEffect = useHaptics();
  const frame = useSafeAreaFrame();
  const { padding } = useContentPadding();
  const { size, onLayout } = useLayoutSize();
  const [tiles, setTiles] = useSetting("rideTiles");
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedKind = tiles[selectedIndex];
  if (!selectedKind) return null;

  function moveTileTo(kind: RideTileKind, targetIndex: number) {
    const movedTiles = moveTile(tiles, kind, targetIndex);
    playEffect("selection");
    setTiles(movedTiles);
    setSelectedIndex(movedTiles.indexOf(kind));
  }

  return (
    <>
      {/* Outside the scroll view, so that a vertical drag never scrolls. */}
      <View onLayout={onLayout} className="z-10 gap-3" style={{ padding, paddingBottom: 0 }}>
        <AppText color="onSurfaceVariant">{t("hint")}</AppText>
        <View role="radiogroup" style={{ height: 2 * TILE_HEIGHT + TILE_GAP }}>
          {/* In a fixed order: reordering the native views would cancel the drag. */}
          {RIDE_TILE_KINDS.filter((kind) => tiles.includes(kind)).map((kind) => (
            <DraggableTile
              key={kind}
              kind={kind}
              index={tiles.indexOf(kind)}
              width={((size ?? frame).width - 2 * padding - TILE_GAP) / 2}
              isSelected={kind === selectedKind}
              onSelect={() => setSelectedIndex(tiles.indexOf(kind))}
              onMove={(targetIndex) => moveTileTo(kind, targetIndex)}
            />
          ))}
        </View>
      </View>
      <ScrollContent>
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            icon={ArrowLeft}
            label={t("moveEarlier")}
            onPress={() => moveTileTo(selectedKind, selectedIndex - 1)}
            isDisabled={selectedIndex === 0}
            className="flex-1"
          />
          <Button
            variant="secondary"
            icon={ArrowRight}
            label={t("moveLater")}
            onPress={() => moveTileTo(selectedKind, selectedIndex + 1)}
            isDisabled={selectedIndex === tiles.length - 1}
            className="flex-1"
          />
        </View>
        <Card className="pb-2">
          <AppText role="heading" variant="label" color="onSurfaceVariant" className="mb-1">
            {t("swapTitle", { name: getLabel(selectedKind) })}
          </AppText>
          {RIDE_TILE_KINDS.filter((kind) => !tiles.includes(kind)).map((kind) => (
            <ListRow
              key={kind}
              icon={TILE_ICONS[kind]}
              title={getLabel(kind)}
              onPress={() => setTiles(replaceTile(tiles, selectedKind, kind))}
            />
          ))}
        </Card>
        <Button
          variant="text"
          label={t("reset")}
          onPress={() => setTiles(DEFAULT_RIDE_TILES)}
          isDisabled={tiles.every((kind, index) => kind === DEFAULT_RIDE_TILES[index])}
        />
      </ScrollContent>
    </>
  );
}
