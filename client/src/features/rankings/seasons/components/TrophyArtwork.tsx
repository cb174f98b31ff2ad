import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { DARK_PALETTE } from "../../../../theme/tokens";
import { getMetalColors } from "../../../achievements/components/artwork/medalColors";

const { metal, highlight, shade } = getMetalColors("gold");

/** The season's cup, with Kickwatt's mark, in the gold of the badges. */
export function TrophyArtwork({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d="M26 20H9v9c0 13 9 21 23 22M74 20h17v9c0 13-9 21-23 22"
          fill="none"
          stroke={shade}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Path d="M44 62h12v10l7 10H37l7-10z" fill={shade} />
        <Path d="M24 10h52v26c0 18-11 30-26 30S24 54 24 36z" fill={metal} />
        <Path d="M24 10h9v26c0 14 5 25 13 29.7C33 64 24 53 24 36z" fill={highlight} />
        <Path d="M76 10h-7v26c0 14-6 26-15 29.7C67 64 76 53 76 36z" fill={shade} />
        <Path d="M23 9h54" stroke={metal} strokeWidth={7} strokeLinecap="round" />
        <Path d="M33 81h34l5 13H28z" fill={metal} />
        <Path d="M33 81h7l-3 13h-9z" fill={highlight} />
        <Path d="M67 81h-6l3 13h8z" fill={shade} />
        <Path d="M50 21l13 7.5v15L50 51l-13-7.5v-15z" fill={DARK_PALETTE.surface} />
        <Path d="M52 26l-8 11.5h5.5L48 46l8-11.5h-5.5z" fill={highlight} />
      </Svg>
    </View>
  );
}
