import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { ARTWORK_COLORS } from "./artworkColors";
import { ArtworkPanel } from "./ArtworkPanel";

const { gold, goldHighlight, goldShade, enamel } = ARTWORK_COLORS;

const ARRANGEMENTS = {
  overview: { left: "heatMap", front: "speed", right: "acceleration" },
  heatMap: { left: "speed", front: "heatMap", right: "acceleration" },
  analytics: { left: "zones", front: "speed", right: "acceleration" },
} as const;

const SPARKLE_PATH = "M0-7Q1-1 7 0 1 1 0 7-1 1-7 0-1-1 0-7z";
const SPARKLE_TRANSFORMS = [
  "translate(66 14)",
  "translate(50 24) scale(0.5)",
  "translate(284 17) scale(0.7)",
  "translate(236 131) scale(0.6)",
];

/** Kickwatt's mark as a gold medal, centred on the origin. */
function BoltMedal() {
  return (
    <G strokeLinejoin="round">
      <Path d="M-19-8-28 0l9 8zM19-8l9 8-9 8z" fill={goldShade} />
      <Path d="M0-23l20 11.5v23L0 23l-20-11.5v-23z" fill={gold} stroke={goldShade} />
      <Path d="M0-22.5V0l-19.5-11.2z" fill={goldHighlight} />
      <Path d="M0 23V0l20 11.5z" fill={goldShade} />
      <Path d="M0-18.5l16 9.2V9.3l-16 9.2-16-9.2V-9.3z" fill={enamel} />
      <Path d="M3-13-8 2.5h7L-3 13 8-2.5H1z" fill={gold} />
      <Path d="M3-13-8 2.5h7l2-5z" fill={goldHighlight} />
    </G>
  );
}

interface ProArtworkProps {
  subject: keyof typeof ARRANGEMENTS;
  maxHeight?: number;
}

/** Pro's charts and heat map, fanned out behind a medal. Decorative: it shows no rider's data. */
export function ProArtwork({ subject, maxHeight }: ProArtworkProps) {
  const { left, front, right } = ARRANGEMENTS[subject];
  return (
    <View aria-hidden className="w-full self-center" style={{ aspectRatio: 340 / 142, maxHeight }}>
      <Svg width="100%" height="100%" viewBox="0 0 340 142">
        <G transform="translate(68 80) rotate(-8) scale(0.76)">
          <ArtworkPanel name={left} />
        </G>
        <G transform="translate(272 80) rotate(8) scale(0.76)">
          <ArtworkPanel name={right} />
        </G>
        <G transform="translate(170 58) scale(0.98)">
          <ArtworkPanel name={front} hasGoldFrame />
        </G>
        <G transform="translate(170 114)">
          <BoltMedal />
        </G>
        {SPARKLE_TRANSFORMS.map((transform) => (
          <Path key={transform} d={SPARKLE_PATH} transform={transform} fill={gold} />
        ))}
      </Svg>
    </View>
  );
}
