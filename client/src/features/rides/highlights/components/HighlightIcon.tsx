import Flag from "lucide-react-native/icons/flag";
import Flame from "lucide-react-native/icons/flame";
import Hexagon from "lucide-react-native/icons/hexagon";
import Route from "lucide-react-native/icons/route";
import { HexagonIcon } from "../../../../components/HexagonIcon";
import { BadgeArtwork } from "../../../achievements/components/artwork/BadgeArtwork";
import type { Highlight } from "../core/listHighlights";

export const HIGHLIGHT_ICON_SIZE = 32;

const APPEARANCES = {
  firstRide: { icon: Flag, tone: "primary" },
  longestRide: { icon: Route, tone: "volt" },
  streak: { icon: Flame, tone: "warning" },
  hexagons: { icon: Hexagon, tone: "primary" },
} as const;

export function HighlightIcon({ highlight }: { highlight: Highlight }) {
  return highlight.kind === "badge" ? (
    <BadgeArtwork code={highlight.code} tier={highlight.tier} size={HIGHLIGHT_ICON_SIZE} />
  ) : (
    <HexagonIcon {...APPEARANCES[highlight.kind]} size={HIGHLIGHT_ICON_SIZE} />
  );
}
