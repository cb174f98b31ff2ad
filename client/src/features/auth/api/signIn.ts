import {
  emailLinkResponseSchema,
  emailSchema,
  linkAccountSchema,
  signInResponseSchema,
  type PasswordSignInRequest,
  type VerifyRequest,
} from "@kickwatt/core/schemas/auth";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { useServices } from "../../../services/useServices";
import { useSessionManager } from "../hooks/useSession";

const signInKeys = { linkAccount: (token: string) => ["linkAccount", token] as const };

export function useSendSignInMail() {
  const { publicApi } = useServices();
  const { progress } = useSessionManager();
  const { language } = useTranslation().i18n;
  return useMutation({
    mutationFn: (email: string) =>
      publicApi.sendRequest(emailLinkResponseSchema, {
        method: "POST",
        path: "/auth/email-link",
        body: { email, language },
      }),
    onSuccess: ({ isDelayed }, email) =>
      progress.recordMailRequest({ email: emailSchema.parse(email), isDelayed }),
  });
}

export function useLinkAccount(token: string) {
  const { publicApi } = useServices();
  return useQuery({
    queryKey: signInKeys.linkAccount(token),
    queryFn: () =>
      publicApi.sendRequest(linkAccountSchema, {
        method: "POST",
        path: "/auth/link-account",
        body: { token },
      }),
    ...MEMORY_ONLY,
    // The link is used up while its screen is open, and is invalid when it is opened again.
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Exchanges a link token, a code or a password for a session, and opens it or renews the signed-in rider's with it. */
export function useSignIn() {
  const { publicApi } = useServices();
  const session = useSessionManager();
  return useMutation({
    mutationFn: async (body: VerifyRequest | PasswordSignInRequest) => {
      const path = "password" in body ? "/auth/password" : "/auth/verify";
      const response = await publicApi.sendRequest(signInResponseSchema, { method: "POST", path, body });
      const isSignedIn = session.store.getState().status === "signedIn";
      await (isSignedIn ? session.renewSession(response) : session.signIn(response));
    },
    // The variables hold credentials.
    gcTime: 0,
  });
}
