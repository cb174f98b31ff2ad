import { profileSchema, type CreateProfileRequest, type Profile } from "@kickwatt/core/schemas/profile";
import { useMutation } from "@tanstack/react-query";
import { hasErrorCode, type ApiClient } from "../../../api/ApiClient";
import { useSessionManager } from "../hooks/useSession";

async function createProfile(api: ApiClient, body: CreateProfileRequest): Promise<Profile> {
  try {
    return await api.sendRequest(profileSchema, { method: "POST", path: "/profile", body });
  } catch (error) {
    // An earlier response was lost, or the rider finished onboarding on another phone.
    if (hasErrorCode(error, "profile_exists")) {
      return api.sendGet(profileSchema, "/profile");
    }
    throw error;
  }
}

export function useCompleteOnboarding(api: ApiClient) {
  const session = useSessionManager();
  return useMutation({
    mutationFn: async (request: CreateProfileRequest) =>
      session.completeOnboarding(await createProfile(api, request)),
  });
}
