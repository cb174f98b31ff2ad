import { profileSchema, type UpdateProfileRequest } from "@kickwatt/core/schemas/profile";
import { useMutation } from "@tanstack/react-query";
import type { RiderServices } from "../../../composition/createRiderServices";
import { useRider } from "../../../composition/useRider";

/** Fetches the own profile into the store that useProfile reads. */
export async function refreshOwnProfile({ api, profileStore }: RiderServices) {
  const profile = await api.sendRequest(profileSchema, { method: "GET", path: "/profile" });
  profileStore.setState(profile);
  return profile;
}

export function useUpdateProfile() {
  const { api, profileStore, queryClient } = useRider();
  return useMutation({
    mutationFn: (body: UpdateProfileRequest) =>
      api.sendRequest(profileSchema, { method: "PATCH", path: "/profile", body }),
    onSuccess: (profile) => {
      profileStore.setState(profile);
      // The handle and the city appear in most responses.
      void queryClient.invalidateQueries();
    },
  });
}
