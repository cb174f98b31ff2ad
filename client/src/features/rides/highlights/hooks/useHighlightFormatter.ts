import { useTranslation } from "react-i18next";
import { useBadgeLabels } from "../../../achievements/hooks/useBadgeLabels";
import type { Highlight } from "../core/listHighlights";

export function useHighlightFormatter(): (highlight: Highlight) => string {
  const { t } = useTranslation("highlights");
  const { formatTitle } = useBadgeLabels();
  return (highlight) => {
    if (highlight.kind === "badge") return t("badge", { badge: formatTitle(highlight) });
    return "count" in highlight ? t(highlight.kind, { count: highlight.count }) : t(highlight.kind);
  };
}
