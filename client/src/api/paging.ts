import type { Page } from "@kickwatt/core/schemas/common";
import type { InfiniteData } from "@tanstack/react-query";

interface CursorPaging {
  initialPageParam: string | null;
  getNextPageParam: (lastPage: { nextCursor: string | null }) => string | null;
}

/** Spread into infiniteQueryOptions after queryFn. pageParam is then the cursor. */
export const CURSOR_PAGING: CursorPaging = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
