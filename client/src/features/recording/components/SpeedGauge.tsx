import { convertSpeed } from "@kickwatt/core/units/conversions";
import { View } from "react-native";
import Svg from "react-native-svg";
import { useLayoutSize } from "../../../components/useLayoutSize";
import { useSetting } from "../../../services/settings/useSetting";
import { useProfile } from "../../../services/useRider";
import { computeGaugeMax, GAUGE } from "../core/gauge";
import { useLiveRide } from "../hooks/useLiveRide";
import { useRunningRideScooter } from "../hooks/useRunningRideScooter";
import { GaugeArc } from "./GaugeArc";
import { GaugeDial } from "./GaugeDial";
import { LimitSign, TopSpeedDot } from "./GaugeMarks";
import { SpeedReadout } from "./SpeedReadout";

const DEFAULT_SCOOTER_SPEED_KMH = 25;

/** The speedometer, scaled to the space that the rest of the screen leaves. */
export function SpeedGauge() {
  const { units } = useProfile();
  const { size, onLayout } = useLayoutSize();
  const scooterSpeedKmh = useRunningRideScooter()?.maxSpeedKmh ?? DEFAULT_SCOOTER_SPEED_KMH;
  const [limitKmh] = useSetting("speedAlertKmh");
  const limit = Math.round(convertSpeed(limitKmh ?? 0, units));
  const topSpeed = useLiveRide((ride) => convertSpeed(ride.topSpeedKmh, units)) ?? 0;
  const maxSpeed = computeGaugeMax(convertSpeed(scooterSpeedKmh, units), Math.max(topSpeed, limit));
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
            {topSpeed > 0 && <TopSpeedDot fraction={topSpeed / maxSpeed} />}
            {limit > 0 && <LimitSign limit={limit} maxSpeed={maxSpeed} />}
          </Svg>
        </View>
        <SpeedReadout scale={scale} />
      </View>
    </View>
  );
}
