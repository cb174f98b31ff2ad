import { profileSchema, type Profile, type UpdateProfileRequest } from "@kickwatt/core/schemas/profile";
import { useMutation, useQuery } from "@tanstack/react-query";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { useRider, type RiderServices } from "../../../services/useRider";

export const ownProfileKeys = {
  profile: ["ownProfile"],
  handleAvailability: (handle: string | undefined) => ["handleAvailability", handle] as const,
  cities: (query: string) => ["cities", query] as const,
} as const;

/** Fetches the own profile into the store that useProfile reads. */
export function useOwnProfileRefresh(): void {
  const { api, profileStore } = useRider();
  useQuery({
    queryKey: ownProfileKeys.profile,
    queryFn: async ({ signal }) => {
      const profile = await api.sendGet(profileSchema, "/profile");
      // A cancelled request can return the profile from before an update.
      if (!signal.aborted) profileStore.setState(profile);
      return profile;
    },
    ...MEMORY_ONLY,
  });
}

/** Stores changes that the server has confirmed, and restarts a refresh that could revert them. */
export async function applyProfileChanges(
  { profileStore, queryClient }: RiderServices,
  changes: Partial<Profile>,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ownProfileKeys.profile });
  profileStore.setState(changes);
  void queryClient.invalidateQueries({ queryKey: ownProfileKeys.profile });
}

export function useUpdateProfile() {
  const rider = useRider();
  const { api, queryClient } = rider;
  return useMutation({
    mutationFn: (body: UpdateProfileRequest) =>
      api.sendRequest(profileSchema, { method: "PATCH", path: "/profile", body }),
    onSuccess: async (profile) => {
      await applyProfileChanges(rider, profile);
      // The handle and the city appear in most responses.
      void queryClient.invalidateQueries();
    },
  });
}
