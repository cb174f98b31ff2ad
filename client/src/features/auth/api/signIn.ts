import {
  signInResponseSchema,
  type PasswordSignInRequest,
  type VerifyRequest,
} from "@kickwatt/core/schemas/auth";
import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../services/useServices";
import { useSessionManager } from "../hooks/useSession";

export function useSendSignInMail() {
  const { publicApi } = useServices();
  const { language } = useTranslation().i18n;
  return useMutation({
    mutationFn: (email: string) =>
      publicApi.sendRequest(emptyResponseSchema, {
        method: "POST",
        path: "/auth/email-link",
        body: { email, language },
      }),
  });
}

/** Exchanges a link token, a code or a password for a session, and opens it. */
export function useSignIn() {
  const { publicApi } = useServices();
  const session = useSessionManager();
  return useMutation({
    mutationFn: async (body: VerifyRequest | PasswordSignInRequest) => {
      const path = "password" in body ? "/auth/password" : "/auth/verify";
      await session.signIn(await publicApi.sendRequest(signInResponseSchema, { method: "POST", path, body }));
    },
    // The variables hold credentials.
    gcTime: 0,
  });
}
