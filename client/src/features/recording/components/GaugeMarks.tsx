import { Circle, Text } from "react-native-svg";
import { FONT_FAMILIES, PALETTES } from "../../../theme/tokens";
import { useTheme } from "../../../theme/useTheme";
import { GAUGE, getGaugePoint } from "../core/gauge";

/** A road sign looks the same in every theme. */
const SIGN_COLORS = PALETTES.light;

/** The alert limit, as a speed limit sign on the arc. limit and maxSpeed are in the rider's units. */
export function LimitSign({ limit, maxSpeed }: { limit: number; maxSpeed: number }) {
  const { x, y } = getGaugePoint(limit / maxSpeed, GAUGE.radius);
  const fontSize = limit < 100 ? 16 : 13;
  return (
    <>
      <Circle cx={x} cy={y} r={14} fill={SIGN_COLORS.surface} stroke={SIGN_COLORS.error} strokeWidth={4} />
      <Text
        x={x}
        y={y + fontSize * GAUGE.baselineOffsetRatio}
        textAnchor="middle"
        fill={SIGN_COLORS.onSurface}
        fontFamily={FONT_FAMILIES.figure}
        fontSize={fontSize}
      >
        {limit}
      </Text>
    </>
  );
}

export function TopSpeedDot({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  const { x, y } = getGaugePoint(fraction, GAUGE.radius);
  return <Circle cx={x} cy={y} r={5.5} fill={colors.volt} stroke={colors.onVolt} strokeWidth={1.5} />;
}
