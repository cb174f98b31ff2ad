import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { AppText } from "../../../components/AppText";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/Sheet";
import { useTheme } from "../../../theme/useTheme";
import { ProChip } from "../../../services/pro/ProChip";

interface FilterOption {
  value: string;
  label: string;
  description: string;
  icon: LucideIcon;
  isLocked?: boolean;
}

interface FilterSelectProps<Option> {
  title: string;
  options: Option[];
  value: string;
  onSelect: (option: Option) => void;
}

/** A pill that shows the selected option and opens a sheet with all of them. */
export function FilterSelect<Option extends FilterOption>({
  title,
  options,
  value,
  onSelect,
}: FilterSelectProps<Option>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}: ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        className="min-h-11 shrink grow flex-row items-center justify-between gap-1 rounded-full border border-outline bg-surface pl-4 pr-3 active:opacity-60"
      >
        <AppText
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="shrink"
          style={{ fontSize: 14 }}
        >
          {selectedLabel}
        </AppText>
        <ChevronDown size={18} color={colors.onSurface} />
      </Pressable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.isLocked ? `${option.label}, ${t("unlockWithPro")}` : option.label}
              aria-checked={option.value === value}
              accessibilityHint={option.description}
              onPress={() => {
                setIsOpen(false);
                onSelect(option);
              }}
              className="active:opacity-60"
            >
              <ListRow
                icon={option.icon}
                title={option.label}
                subtitle={option.description}
                accessory={
                  option.isLocked ? (
                    <ProChip />
                  ) : (
                    option.value === value && <Check size={22} color={colors.primary} />
                  )
                }
              />
            </Pressable>
          ))}
        </Sheet>
      )}
    </>
  );
}
