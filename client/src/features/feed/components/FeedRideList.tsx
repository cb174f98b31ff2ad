import type { Page } from "@kickwatt/core/schemas/common";
import type { Ride } from "@kickwatt/core/schemas/ride";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { flattenPages } from "../../../api/paging";
import { PagedList } from "../../../components/PagedList";
import { Skeleton } from "../../../components/Skeleton";
import { useVoltsSheet } from "../../volts/hooks/useVoltsSheet";
import { FEED_CARD_HEIGHT, FeedRideCard } from "./FeedRideCard";

interface FeedRideListProps {
  query: UseInfiniteQueryResult<InfiniteData<Page<Ride>>>;
  emptyState: ReactElement;
  footer?: ReactNode;
}

export function FeedRideList({ query, emptyState, footer }: FeedRideListProps) {
  const { voltsSheet, openVoltsSheet } = useVoltsSheet();

  return (
    <>
      <PagedList
        query={query}
        items={flattenPages(query.data)}
        keyExtractor={(ride) => ride.id}
        renderItem={(ride) => <FeedRideCard ride={ride} onShowGivers={openVoltsSheet} />}
        skeleton={<Skeleton heights={[FEED_CARD_HEIGHT, FEED_CARD_HEIGHT]} />}
        emptyState={emptyState}
        footer={footer}
      />
      {voltsSheet}
    </>
  );
}
