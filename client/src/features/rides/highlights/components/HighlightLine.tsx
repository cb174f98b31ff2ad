import type { Ride } from "@kickwatt/core/schemas/ride";
import { View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { listHighlights } from "../core/listHighlights";
import { useHighlightFormatter } from "../hooks/useHighlightFormatter";
import { HighlightIcon } from "./HighlightIcon";

/** The ride's most notable highlight, followed by its new hexagons. Renders nothing for a ride without highlights. */
export function HighlightLine({ ride }: { ride: Ride }) {
  const formatHighlight = useHighlightFormatter();
  const [firstHighlight, ...otherHighlights] = listHighlights(ride);
  if (!firstHighlight) return null;

  // A badge's name fills the line.
  const hexagons =
    firstHighlight.kind === "badge" ? [] : otherHighlights.filter(({ kind }) => kind === "hexagons");
  return (
    <View className="flex-row items-center gap-2">
      <HighlightIcon highlight={firstHighlight} />
      <AppText variant="label" className="flex-1">
        {[firstHighlight, ...hexagons].map(formatHighlight).join(" · ")}
      </AppText>
    </View>
  );
}
