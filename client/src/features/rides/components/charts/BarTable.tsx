import { useWindowDimensions, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Figure } from "../../../../components/Figure";
import { ProgressBar } from "../../../../components/ProgressBar";
import { joinQuantity, type Quantity } from "../../../../format/quantities";
import type { ColorToken } from "../../../../theme/tokens";

/** The largest width of a character at a font scale of 1. It gives every row the same columns. */
const CHARACTER_WIDTHS = { label: 8.6, digit: 11, separator: 7, unit: 8.6, head: 12 };

export interface BarTableRow {
  label: string;
  /** What a screen reader announces in place of label. */
  accessibilityLabel?: string;
  /** The length of the bar, relative to the largest value of the table. */
  value: number;
  tone?: ColorToken;
  quantities: Quantity[];
  /** Replaces the bar and the quantities. */
  note?: string;
}

function estimateFigureWidth(quantity: Quantity | undefined, isUnitShown: boolean): number {
  if (!quantity) return 0;
  const digitCount = quantity.value.replace(/\D/g, "").length;
  const unitWidth = isUnitShown && quantity.unit ? (quantity.unit.length + 1) * CHARACTER_WIDTHS.unit : 0;
  return (
    digitCount * CHARACTER_WIDTHS.digit +
    (quantity.value.length - digitCount) * CHARACTER_WIDTHS.separator +
    unitWidth
  );
}

interface BarTableProps {
  rows: BarTableRow[];
  /** A quantity's head names its unit, which the cells then omit. */
  heads?: { label: string; bar: string; quantities: string[] };
}

/** Rows of a label, a bar and right-aligned quantities. */
export function BarTable({ rows, heads }: BarTableProps) {
  const { fontScale } = useWindowDimensions();
  const maxValue = Math.max(...rows.map((row) => row.value));
  const labelLength = Math.max(heads?.label.length ?? 0, ...rows.map((row) => row.label.length));
  const labelWidth = labelLength * CHARACTER_WIDTHS.label * fontScale;
  const figureWidths = rows[0]?.quantities.map((_, index) => {
    const headWidth = (heads?.quantities[index]?.length ?? 0) * CHARACTER_WIDTHS.head;
    return (
      Math.max(headWidth, ...rows.map((row) => estimateFigureWidth(row.quantities[index], !heads))) *
      fontScale
    );
  });

  return (
    <View className="gap-0.5">
      {heads && (
        <View aria-hidden className="mb-1 flex-row gap-2.5 border-b border-outline pb-1.5">
          <AppText variant="caption" style={{ minWidth: labelWidth }}>
            {heads.label}
          </AppText>
          <AppText variant="caption" className="flex-1">
            {heads.bar}
          </AppText>
          {heads.quantities.map((head, index) => (
            <AppText
              key={head}
              variant="caption"
              className="text-right"
              style={{ minWidth: figureWidths?.[index] }}
            >
              {head}
            </AppText>
          ))}
        </View>
      )}
      {rows.map(({ label, accessibilityLabel = label, value, tone, quantities, note }) => (
        <View
          key={accessibilityLabel}
          accessible
          aria-label={`${accessibilityLabel}: ${note ?? quantities.map(joinQuantity).join(", ")}`}
          className="min-h-6 flex-row items-center gap-2.5"
        >
          <AppText variant="caption" style={{ minWidth: labelWidth }}>
            {label}
          </AppText>
          <View className="flex-1">
            {note ? (
              <AppText variant="caption">{note}</AppText>
            ) : (
              <ProgressBar fraction={maxValue > 0 ? value / maxValue : 0} tone={tone} />
            )}
          </View>
          {quantities.map((quantity, index) => (
            <View key={index} className="items-end" style={{ minWidth: figureWidths?.[index] }}>
              <Figure size="small" value={quantity.value} unit={heads ? undefined : quantity.unit} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
