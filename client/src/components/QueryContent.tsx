import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ErrorState } from "./ErrorState";
import { StaleDataNotice } from "./StaleDataNotice";

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state. Cached data that could not be refreshed gets a notice. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
  if (query.data === undefined) {
    return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }
  return (
    <>
      <StaleDataNotice query={query} />
      {children(query.data)}
    </>
  );
}
