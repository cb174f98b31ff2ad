import { createContext, useContext } from "react";
import { createStore, useStore } from "zustand";
import type { VerticalSpan } from "../core/mapOffset";

/** Both are null unless the rider is dragging along a chart. */
interface ChartCursorState {
  distanceM: number | null;
  /** Where that chart is in the window. */
  chartSpan: VerticalSpan | null;
}

export function createChartCursorStore() {
  return createStore<ChartCursorState>(() => ({ distanceM: null, chartSpan: null }));
}

/** Connects a report's charts to its map. It holds a store, so that a drag renders only the cursor and the marker. */
export const ChartCursorContext = createContext(createChartCursorStore());

export function useChartCursor<Value>(selectValue: (state: ChartCursorState) => Value): Value {
  return useStore(useContext(ChartCursorContext), selectValue);
}
