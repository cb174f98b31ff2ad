import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** A mark at the end of the pressable area. Without it and without trailing, a pressable row shows a chevron. */
  accessory?: ReactNode;
  /** Outside the pressable area, so it may hold a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

const ROW_CLASSES = "min-h-12 flex-1 flex-row items-center gap-3 py-1.5";

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  accessory,
  trailing,
  onPress,
  isDestructive,
}: ListRowProps) {
  const { colors } = useTheme();
  const content = (
    <>
      {Icon && <Icon size={22} color={isDestructive ? colors.error : colors.onSurfaceVariant} />}
      {leading}
      <View className="flex-1">
        <AppText variant="strong" color={isDestructive ? "error" : "onSurface"}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {accessory}
    </>
  );

  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={subtitle ? `${title}, ${subtitle}` : title}
          onPress={() => onPress()}
          className={`${ROW_CLASSES} active:opacity-60`}
        >
          {content}
          {accessory === undefined && trailing === undefined && (
            <ChevronRight size={20} color={colors.onSurfaceVariant} />
          )}
        </Pressable>
      ) : (
        <View className={ROW_CLASSES}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
