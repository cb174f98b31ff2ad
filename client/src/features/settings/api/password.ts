import { signInResponseSchema, type SetPasswordRequest } from "@kickwatt/core/schemas/auth";
import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import { useMutation } from "@tanstack/react-query";
import { useProfile, useRider } from "../../../services/useRider";
import { useServices } from "../../../services/useServices";
import { useSessionManager } from "../../auth/hooks/useSession";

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

/** Signs in again with a mailed code. The server then accepts a new password without the current one. */
export function useReauthenticate() {
  const { publicApi } = useServices();
  const session = useSessionManager();
  const { email } = useProfile();
  return useMutation({
    mutationFn: async (code: string) => {
      const response = await publicApi.sendRequest(signInResponseSchema, {
        method: "POST",
        path: "/auth/verify",
        body: { email, code },
      });
      await session.renewSession(response);
    },
  });
}
