import { QueryContent } from "../../../components/QueryContent";
import { ScrollContent } from "../../../components/ScrollContent";
import { useSuggestedRiders } from "../../follows/api/riders";
import { FollowRequestsNotice } from "../../follows/components/FollowRequestsNotice";
import { RiderListSkeleton } from "../../follows/components/RiderRow";
import { SuggestedRiders } from "../../follows/components/SuggestedRiders";
import { OwnHandleCard } from "./OwnHandleCard";

/** The content of Find riders while the search field is empty. */
export function RiderSuggestions() {
  const query = useSuggestedRiders();
  return (
    <ScrollContent onRefresh={query.refetch}>
      <OwnHandleCard />
      <FollowRequestsNotice direction="outgoing" />
      <QueryContent query={query} skeleton={<RiderListSkeleton />}>
        {() => <SuggestedRiders />}
      </QueryContent>
    </ScrollContent>
  );
}
