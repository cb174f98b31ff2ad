import { convertSpeed } from "@kickwatt/core/units/conversions";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useLayoutSize } from "../../../components/useLayoutSize";
import { useProfile } from "../../../services/useRider";
import { useTheme } from "../../../theme/useTheme";
import { computeGaugeMax, createRadialPath, GAUGE } from "../core/gauge";
import { useLiveRide } from "../hooks/useLiveRide";
import { useRunningRideScooter } from "../hooks/useRunningRideScooter";
import { GaugeArc } from "./GaugeArc";
import { GaugeDial } from "./GaugeDial";
import { SpeedReadout } from "./SpeedReadout";

const DEFAULT_RATED_SPEED_KMH = 25;
const MARKER_HALF_LENGTH = 12;

/** The speedometer, scaled to the space that the rest of the screen leaves. */
export function SpeedGauge() {
  const { colors } = useTheme();
  const { units } = useProfile();
  const { size, onLayout } = useLayoutSize();
  const ratedSpeed = convertSpeed(
    useRunningRideScooter()?.model.ratedTopSpeedKmh ?? DEFAULT_RATED_SPEED_KMH,
    units,
  );
  const topSpeed = useLiveRide((ride) => convertSpeed(ride.topSpeedKmh, units)) ?? 0;
  const maxSpeed = computeGaugeMax(ratedSpeed, topSpeed);
  const scale = size ? Math.min(size.width / GAUGE.width, size.height / GAUGE.height) : 1;

  return (
    <View
      onLayout={onLayout}
      className="min-h-24 shrink items-center justify-center"
      style={{ height: GAUGE.height }}
    >
      <View style={{ width: GAUGE.width * scale, height: GAUGE.height * scale }}>
        <View aria-hidden className="flex-1">
          <Svg width="100%" height="100%" viewBox={`0 0 ${GAUGE.width} ${GAUGE.height}`}>
            <GaugeDial maxSpeed={maxSpeed} />
            <GaugeArc maxSpeed={maxSpeed} />
            {topSpeed > 0 && (
              <Path
                d={createRadialPath(
                  topSpeed / maxSpeed,
                  GAUGE.radius - MARKER_HALF_LENGTH,
                  GAUGE.radius + MARKER_HALF_LENGTH,
                )}
                stroke={colors.volt}
                strokeWidth={4}
                strokeLinecap="round"
              />
            )}
          </Svg>
        </View>
        <SpeedReadout scale={scale} />
      </View>
    </View>
  );
}
