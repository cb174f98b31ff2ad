import { useWindowDimensions, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Figure } from "../../../../components/Figure";
import { ProgressBar } from "../../../../components/ProgressBar";
import { joinQuantity, type Quantity } from "../../../../format/quantities";
import type { ColorToken } from "../../../../theme/tokens";

/** The largest width of a character at a font scale of 1. It gives every row the same columns. */
const CHARACTER_WIDTHS = { label: 8.6, digit: 11, separator: 7, unit: 8.6 };

export interface BarTableRow {
  label: string;
  /** What a screen reader announces in place of label. */
  accessibilityLabel?: string;
  /** The length of the bar, relative to the largest value of the table. */
  value: number;
  tone?: ColorToken;
  figures: Quantity[];
  /** Replaces the bar and the figures. */
  note?: string;
}

function estimateFigureWidth(figure: Quantity | undefined): number {
  if (!figure) return 0;
  const digitCount = figure.value.replace(/\D/g, "").length;
  const unitWidth = figure.unit ? (figure.unit.length + 1) * CHARACTER_WIDTHS.unit : 0;
  return (
    digitCount * CHARACTER_WIDTHS.digit +
    (figure.value.length - digitCount) * CHARACTER_WIDTHS.separator +
    unitWidth
  );
}

/** Rows of a label, a bar and right-aligned figures. */
export function BarTable({ rows }: { rows: BarTableRow[] }) {
  const { fontScale } = useWindowDimensions();
  const maxValue = Math.max(...rows.map((row) => row.value));
  const labelWidth = Math.max(...rows.map((row) => row.label.length)) * CHARACTER_WIDTHS.label * fontScale;
  const figureWidths = rows[0]?.figures.map(
    (_, index) => Math.max(...rows.map((row) => estimateFigureWidth(row.figures[index]))) * fontScale,
  );

  return (
    <View className="gap-0.5">
      {rows.map(({ label, accessibilityLabel = label, value, tone, figures, note }) => (
        <View
          key={accessibilityLabel}
          accessible
          aria-label={`${accessibilityLabel}: ${note ?? figures.map(joinQuantity).join(", ")}`}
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
          {figures.map((figure, index) => (
            <View key={index} className="items-end" style={{ minWidth: figureWidths?.[index] }}>
              <Figure size="small" {...figure} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
