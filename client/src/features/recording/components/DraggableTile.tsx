import GripVertical from "lucide-react-native/icons/grip-vertical";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { AppText } from "../../../components/AppText";
import { useTheme } from "../../../theme/useTheme";
import { DEFAULT_RIDE_TILES, type RideTileKind } from "../../../services/settings/rideTiles";
import { findNearestSlot, getSlotPosition, TILE_HEIGHT, type TilePosition } from "../core/tileGrid";
import { useTileLabel } from "../hooks/useRideTiles";
import { TILE_ICONS } from "./tileIcons";

const DRAG_SCALE = 1.05;

interface DraggableTileProps {
  kind: RideTileKind;
  index: number;
  width: number;
  isSelected: boolean;
  onSelect: () => void;
  onMove: (targetIndex: number) => void;
}

/** A tile of the layout editor. It follows the finger on the UI thread and reports each slot that it enters. */
export function DraggableTile({ kind, index, width, isSelected, onSelect, onMove }: DraggableTileProps) {
  const { t } = useTranslation("recording", { keyPrefix: "layout" });
  const { colors } = useTheme();
  const name = useTileLabel()(kind);
  const Icon = TILE_ICONS[kind];
  const slot = getSlotPosition(index, width);
  const dragOrigin = useSharedValue(slot);
  const dragPosition = useSharedValue<TilePosition | null>(null);

  const drag = Gesture.Pan()
    .onStart(() => {
      dragOrigin.set(slot);
      scheduleOnRN(onSelect);
    })
    .onUpdate(({ translationX, translationY }) => {
      const position = { x: dragOrigin.get().x + translationX, y: dragOrigin.get().y + translationY };
      dragPosition.set(position);
      const targetIndex = findNearestSlot(position, width);
      if (targetIndex !== index) scheduleOnRN(onMove, targetIndex);
    })
    .onFinalize(() => dragPosition.set(null));

  const positionStyle = useAnimatedStyle(() => {
    const position = dragPosition.get();
    return {
      transform: [
        { translateX: position ? position.x : withTiming(slot.x) },
        { translateY: position ? position.y : withTiming(slot.y) },
        { scale: withTiming(position ? DRAG_SCALE : 1) },
      ],
    };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        style={[
          { position: "absolute", width, height: TILE_HEIGHT, zIndex: isSelected ? 1 : 0 },
          positionStyle,
        ]}
      >
        <Pressable
          role="radio"
          aria-checked={isSelected}
          aria-label={t("tile", { name, position: index + 1, total: DEFAULT_RIDE_TILES.length })}
          accessibilityActions={[
            { name: "moveEarlier", label: t("moveEarlier") },
            { name: "moveLater", label: t("moveLater") },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === "moveEarlier" ? index - 1 : index + 1)
          }
          onPress={onSelect}
          className={`flex-1 justify-center gap-2 rounded-card border-2 bg-surface px-4 active:opacity-80 ${isSelected ? "border-primary" : "border-outline"}`}
        >
          <View className="flex-row justify-between">
            <Icon size={24} color={isSelected ? colors.primary : colors.onSurfaceVariant} />
            <GripVertical size={20} color={colors.onSurfaceVariant} />
          </View>
          <AppText variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {name}
          </AppText>
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}
