import { AppText } from "../../../components/AppText";
import { useFormatters } from "../../../services/useFormatters";
import { RollingCount } from "./RollingCount";

interface VoltCountProps {
  voltCount: number;
  color: string;
  /** Replaces a count of 0. */
  zeroLabel?: string;
}

export function VoltCount({ voltCount, color, zeroLabel }: VoltCountProps) {
  const { formatNumber } = useFormatters();
  return (
    <RollingCount
      count={voltCount}
      renderCount={(count) => (
        <AppText
          variant="heading"
          numberOfLines={1}
          ellipsizeMode="clip"
          style={{ color, fontSize: 16, fontVariant: ["tabular-nums"] }}
        >
          {count === 0 && zeroLabel ? zeroLabel : formatNumber(count)}
        </AppText>
      )}
    />
  );
}
