import type { SetPasswordRequest } from "@kickwatt/core/schemas/auth";
import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import { useMutation } from "@tanstack/react-query";
import { useRider } from "../../../services/useRider";

export function useSetPassword() {
  const { api, profileStore } = useRider();
  return useMutation({
    mutationFn: (body: SetPasswordRequest) =>
      api.sendRequest(emptyResponseSchema, { method: "PUT", path: "/account/password", body }),
    onSuccess: () => profileStore.setState({ hasPassword: true }),
    // The variables hold credentials.
    gcTime: 0,
  });
}
