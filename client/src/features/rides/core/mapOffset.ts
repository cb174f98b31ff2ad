/** Window coordinates. */
export interface VerticalSpan {
  top: number;
  bottom: number;
}

/** Leaves a chart's title, and the label of its cursor, uncovered. */
const CHART_MARGIN = 56;
/** The route has a margin, so this much of the map shows all of it. */
const MIN_VISIBLE_FRACTION = 0.88;

/**
 * How far a map that has scrolled out of viewport must move down to be seen beside chart. It goes above the chart,
 * unless there is more room below.
 */
export function computeMapOffset(map: VerticalSpan, chart: VerticalSpan, viewport: VerticalSpan): number {
  const mapHeight = map.bottom - map.top;
  if (map.bottom - viewport.top >= mapHeight * MIN_VISIBLE_FRACTION) return 0;

  const heightAbove = chart.top - CHART_MARGIN - viewport.top;
  const heightBelow = viewport.bottom - chart.bottom - CHART_MARGIN;
  if (heightAbove < mapHeight && heightBelow > heightAbove) return chart.bottom + CHART_MARGIN - map.top;
  return Math.max(0, viewport.top + Math.min(0, heightAbove - mapHeight) - map.top);
}
