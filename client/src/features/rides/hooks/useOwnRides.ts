import { useMemo } from "react";
import { flattenPages } from "../../../api/paging";
import { useLocalRides } from "../api/localRides";
import { useServerRides } from "../api/rides";
import { mergeRides } from "../core/rideSummary";

/** The rider's history from the phone and the server, newest first. query is the server's list. */
export function useOwnRides() {
  const localRides = useLocalRides().data;
  const query = useServerRides();
  const rides = useMemo(
    () => mergeRides(localRides ?? [], flattenPages(query.data)),
    [localRides, query.data],
  );
  return { rides, query };
}
