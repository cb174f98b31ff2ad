import { useEffect, useMemo } from "react";
import { computeWeekDistances, type WeekDistances } from "../core/weekDistances";
import { useOwnRides } from "./useOwnRides";

/** Loads the own rides back to weekStartMs. isComplete is false while the server may hold more of that week. */
export function useWeekDistances(weekStartMs: number): WeekDistances & { isComplete: boolean } {
  const { rides, loadedUntilMs, query } = useOwnRides();
  const { data, isFetching, isError, fetchNextPage } = query;
  const needsNextPage = loadedUntilMs >= weekStartMs;

  useEffect(() => {
    // Another caller may have requested the page in the same render.
    if (needsNextPage && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [needsNextPage, isFetching, isError, fetchNextPage]);

  const distances = useMemo(() => computeWeekDistances(rides, weekStartMs), [rides, weekStartMs]);
  return { ...distances, isComplete: data !== undefined && !needsNextPage };
}
