import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { ErrorState } from "./ErrorState";
import { StaleDataNotice } from "./StaleDataNotice";
import { useContentPadding } from "./useContentPadding";
import { useRefreshControl } from "./useRefreshControl";

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, "keyExtractor" | "getItemType"> {
  query: UseInfiniteQueryResult;
  /** The rows, usually flattenPages(query.data). */
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  skeleton: ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
  /** Shown below the last page. */
  footer?: ReactNode;
  gap?: number;
}

/** A FlashList over a keyset-paged query, with its loading, empty, error and offline states. */
export function PagedList<Item>({
  query,
  items,
  renderItem,
  skeleton,
  emptyState,
  header,
  footer,
  gap = 12,
  ...listProps
}: PagedListProps<Item>) {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const hasItems = items.length > 0;

  function renderPlaceholder() {
    if (query.data !== undefined) return emptyState;
    return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      {...listProps}
      data={items}
      renderItem={({ item }) => <View style={{ paddingBottom: gap }}>{renderItem(item)}</View>}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      // Scroll anchoring would hide the rows that a refresh adds at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <>
          {(hasItems || query.data !== undefined) && <StaleDataNotice query={query} className="mb-3" />}
          {header}
        </>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <ActivityIndicator />}
          {hasItems && !query.hasNextPage && footer}
        </>
      }
    />
  );
}
