import Hexagon from "lucide-react-native/icons/hexagon";
import { useEffect } from "react";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { useTheme } from "../../../theme/useTheme";

const DURATION_MS = 650;
const SPARK_COUNT = 12;
/** In bolt sizes. Long sparks leave through the hexagon's corners and short ones through its edges. */
const SPARK_DISTANCES = { long: 2.1, short: 1.5 };
const RING_SIZE_FACTOR = 3;

interface SparkProps {
  progress: SharedValue<number>;
  angleDegrees: number;
  distance: number;
  color: string;
}

function Spark({ progress, angleDegrees, distance, color }: SparkProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 0.75, 1], [0, 1, 1, 0]),
    transform: [
      { rotate: `${angleDegrees}deg` },
      { translateY: -distance * interpolate(progress.get(), [0, 1], [0.25, 1]) },
      { scaleY: interpolate(progress.get(), [0, 0.5, 1], [0.4, 1, 0.25]) },
    ],
  }));
  return (
    <Animated.View
      style={[
        { position: "absolute", width: 2.5, height: distance / 4, borderRadius: 2, backgroundColor: color },
        animatedStyle,
      ]}
    />
  );
}

/** A widening hexagon and sparks around the centre of its parent. It plays once, on mount. */
export function SparkBurst({ boltSize }: { boltSize: number }) {
  const color = useTheme().colors.volt;
  const progress = useSharedValue(0);
  const ringStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.5, 1], [0, 1, 0.8, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.2, 1]) }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <>
      <Animated.View style={[{ position: "absolute" }, ringStyle]}>
        <Hexagon size={boltSize * RING_SIZE_FACTOR} color={color} strokeWidth={1} />
      </Animated.View>
      {Array.from({ length: SPARK_COUNT }, (_, index) => (
        <Spark
          key={index}
          progress={progress}
          angleDegrees={(index * 360) / SPARK_COUNT}
          distance={boltSize * (index % 2 === 0 ? SPARK_DISTANCES.long : SPARK_DISTANCES.short)}
          color={color}
        />
      ))}
    </>
  );
}
