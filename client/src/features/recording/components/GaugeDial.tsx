import { memo } from "react";
import { G, Path, Text } from "react-native-svg";
import { FONT_FAMILIES } from "../../../theme/tokens";
import { useTheme } from "../../../theme/useTheme";
import { ARC_PATH, createRadialPath, GAUGE, getGaugePoint, listGaugeTicks } from "../core/gauge";

const RADII = { tickEnd: 138, minorTickStart: 132, majorTickStart: 126, label: 112 };
const LABEL_FONT_SIZE = 15;

/** The gauge's track, ticks and numbers. */
export const GaugeDial = memo(function GaugeDial({ maxSpeed }: { maxSpeed: number }) {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d={ARC_PATH}
        fill="none"
        stroke={colors.track}
        strokeOpacity={0.8}
        strokeWidth={GAUGE.strokeWidth}
        strokeLinecap="round"
      />
      {listGaugeTicks(maxSpeed).map(({ fraction, label }) => {
        const { x, y } = getGaugePoint(fraction, RADII.label);
        const isMajor = label !== null;
        return (
          <G key={fraction}>
            <Path
              d={createRadialPath(
                fraction,
                isMajor ? RADII.majorTickStart : RADII.minorTickStart,
                RADII.tickEnd,
              )}
              stroke={colors.onSurfaceVariant}
              strokeOpacity={isMajor ? 1 : 0.5}
              strokeWidth={isMajor ? 2 : 1.5}
            />
            {isMajor && (
              <Text
                x={x}
                y={y + LABEL_FONT_SIZE * GAUGE.baselineOffsetRatio}
                textAnchor="middle"
                fill={colors.onSurfaceVariant}
                fontFamily={FONT_FAMILIES.figure}
                fontSize={LABEL_FONT_SIZE}
              >
                {label}
              </Text>
            )}
          </G>
        );
      })}
    </>
  );
});
