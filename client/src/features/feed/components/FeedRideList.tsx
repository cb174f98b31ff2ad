import type { Page } from "@kickwatt/core/schemas/common";
import type { Ride } from "@kickwatt/core/schemas/ride";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { flattenPages } from "../../../api/paging";
import { PagedList } from "../../../components/PagedList";
import { useVoltsSheet } from "../../volts/hooks/useVoltsSheet";
import { FeedCardSkeleton } from "./FeedCardSkeleton";
import { FeedRideCard } from "./FeedRideCard";

interface FeedRideListProps {
  query: UseInfiniteQueryResult<InfiniteData<Page<Ride>>>;
  areOwnersFollowed?: boolean;
  emptyState: ReactElement;
  footer?: ReactNode;
}

export function FeedRideList({ query, areOwnersFollowed, emptyState, footer }: FeedRideListProps) {
  const { voltsSheet, openVoltsSheet } = useVoltsSheet();

  return (
    <>
      <PagedList
        query={query}
        items={flattenPages(query.data)}
        keyExtractor={(ride) => ride.id}
        renderItem={(ride) => (
          <FeedRideCard ride={ride} isOwnerFollowed={areOwnersFollowed} onShowGivers={openVoltsSheet} />
        )}
        skeleton={
          <View className="gap-3">
            <FeedCardSkeleton />
            <FeedCardSkeleton />
          </View>
        }
        emptyState={emptyState}
        footer={footer}
      />
      {voltsSheet}
    </>
  );
}
