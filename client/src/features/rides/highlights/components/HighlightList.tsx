import type { Ride } from "@kickwatt/core/schemas/ride";
import { router } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import { HexagonIcon } from "../../../../components/HexagonIcon";
import { ListRow } from "../../../../components/ListRow";
import { useReachedRank } from "../api/reachedRank";
import { listHighlights, type Highlight } from "../core/listHighlights";
import { useHighlightFormatter } from "../hooks/useHighlightFormatter";
import { HIGHLIGHT_ICON_SIZE, HighlightIcon } from "./HighlightIcon";

const PRESS_HANDLERS: Partial<Record<Highlight["kind"], () => void>> = {
  badge: () => router.push("/achievements"),
  hexagons: () => router.dismissTo("/territory"),
};

function ReachedRankRow({ ride }: { ride: Ride }) {
  const { t } = useTranslation("highlights");
  const reachedRank = useReachedRank(ride).data;
  if (!reachedRank || ride.city === null) return null;

  const { rank, previousRank, isCurrentWeek } = reachedRank;
  const change = previousRank !== null && rank < previousRank ? "improved" : "reached";
  return (
    <ListRow
      leading={<HexagonIcon icon={Trophy} tone="volt" size={HIGHLIGHT_ICON_SIZE} />}
      title={t(`rank.${change}.${isCurrentWeek ? "thisWeek" : "thatWeek"}`, { rank, city: ride.city })}
      subtitle={t("rank.metric")}
    />
  );
}

/** All highlights of an own ride, and the rank that it reached. */
export function HighlightList({ ride }: { ride: Ride }) {
  const formatHighlight = useHighlightFormatter();
  return (
    <>
      {listHighlights(ride).map((highlight) => (
        <ListRow
          key={formatHighlight(highlight)}
          leading={<HighlightIcon highlight={highlight} />}
          title={formatHighlight(highlight)}
          onPress={PRESS_HANDLERS[highlight.kind]}
        />
      ))}
      <ReachedRankRow ride={ride} />
    </>
  );
}
