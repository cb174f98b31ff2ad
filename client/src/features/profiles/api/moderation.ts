import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import { blockedRiderPageSchema, type ReportRequest } from "@kickwatt/core/schemas/moderation";
import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { CURSOR_PAGING } from "../../../api/paging";
import { useRider } from "../../../services/useRider";
import { useRelationshipMutation } from "../../follows/api/follows";
import { riderKeys } from "../../follows/api/riders";

export function useBlockedRiders() {
  const { api } = useRider();
  return useInfiniteQuery({
    queryKey: riderKeys.blocked,
    queryFn: ({ pageParam }) => api.sendGet(blockedRiderPageSchema, "/blocks", { cursor: pageParam }),
    ...CURSOR_PAGING,
  });
}

/** Takes shouldBlock. */
export function useSetBlock(profileId: string) {
  return useRelationshipMutation((api, shouldBlock: boolean) =>
    api.sendRequest(emptyResponseSchema, {
      method: shouldBlock ? "PUT" : "DELETE",
      path: `/blocks/${profileId}`,
    }),
  );
}

export function useReportRider(profileId: string) {
  const { api } = useRider();
  return useMutation({
    mutationFn: (body: ReportRequest) =>
      api.sendRequest(emptyResponseSchema, { method: "POST", path: `/profiles/${profileId}/reports`, body }),
  });
}
