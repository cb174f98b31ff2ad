import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import {
  followPageSchema,
  followResponseSchema,
  type AcceptFollowerRequest,
  type FollowFilter,
  type FollowState,
} from "@kickwatt/core/schemas/follow";
import { profileSchema } from "@kickwatt/core/schemas/profile";
import { infiniteQueryOptions, useInfiniteQuery, useMutation } from "@tanstack/react-query";
import type { ApiClient } from "../../../api/ApiClient";
import { CURSOR_PAGING } from "../../../api/paging";
import { useRider } from "../../../services/useRider";
import { riderKeys } from "./riders";

export const SENT_REQUESTS: FollowFilter = { direction: "outgoing", state: "pending" };

export function createFollowListOptions(api: ApiClient, { direction, state }: FollowFilter) {
  return infiniteQueryOptions({
    queryKey: riderKeys.follows({ direction, state }),
    queryFn: ({ pageParam }) =>
      api.sendGet(followPageSchema, direction === "incoming" ? "/followers" : "/follows", {
        state,
        cursor: pageParam,
      }),
    ...CURSOR_PAGING,
  });
}

export function useFollowList(filter: FollowFilter) {
  return useInfiniteQuery(createFollowListOptions(useRider().api, filter));
}

/** Returns undefined until the list has loaded. */
export function useFollowCount(filter: FollowFilter): number | undefined {
  return useFollowList(filter).data?.pages[0]?.totalCount;
}

/** A follow or a block changes what most responses hold, so every query is refetched after it. */
export function useRelationshipMutation<Result, Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
) {
  const { api, queryClient } = useRider();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

/** Takes shouldFollow and resolves with the new state. */
export function useSetFollow(profileId: string) {
  const path = `/follows/${profileId}`;
  return useRelationshipMutation(async (api, shouldFollow: boolean): Promise<FollowState> => {
    if (shouldFollow) {
      return (await api.sendRequest(followResponseSchema, { method: "PUT", path })).followState;
    }
    await api.sendRequest(emptyResponseSchema, { method: "DELETE", path });
    return "none";
  });
}

export function useAcceptFollower(profileId: string) {
  return useRelationshipMutation((api, body: AcceptFollowerRequest) =>
    api.sendRequest(followResponseSchema, { method: "PUT", path: `/followers/${profileId}`, body }),
  );
}

/** The refetch of the own profile then updates its store. */
export function useShareWithFollowers() {
  return useRelationshipMutation((api) =>
    api.sendRequest(profileSchema, { method: "PATCH", path: "/profile", body: { visibility: "followers" } }),
  );
}

/** The response's state is "accepted" when another phone accepted the request first. */
export function useDeclineRequest(profileId: string) {
  return useRelationshipMutation((api) =>
    api.sendRequest(followResponseSchema, { method: "DELETE", path: `/follow-requests/${profileId}` }),
  );
}

export function useRemoveFollower(profileId: string) {
  return useRelationshipMutation((api) =>
    api.sendRequest(emptyResponseSchema, { method: "DELETE", path: `/followers/${profileId}` }),
  );
}
