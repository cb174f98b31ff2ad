import { cityPageSchema } from "@kickwatt/core/schemas/city";
import { handleAvailabilitySchema, handleSchema } from "@kickwatt/core/schemas/profile";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { hasErrorCode, type ApiClient } from "../../../api/ApiClient";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { ownProfileKeys } from "./ownProfile";

const CITY_RESULT_COUNT = 5;

/** Returns undefined while the handle is invalid, still being typed or not yet checked. */
export function useIsHandleAvailable(api: ApiClient, text: string): boolean | undefined {
  const handle = handleSchema.safeParse(text).data;
  const isSettled = useDebouncedValue(handle) === handle;
  return useQuery({
    queryKey: ownProfileKeys.handleAvailability(handle),
    queryFn: () => api.sendGet(handleAvailabilitySchema, "/handle-availability", { handle }),
    enabled: handle !== undefined && isSettled,
    ...MEMORY_ONLY,
  }).data?.isAvailable;
}

/** The handle that the last request of a profile mutation was refused for, if any. */
export function getRefusedHandle(mutation: {
  error: Error | null;
  variables?: { handle?: string };
}): string | undefined {
  return hasErrorCode(mutation.error, "handle_taken") ? mutation.variables?.handle : undefined;
}

export function useCitySearch(api: ApiClient, text: string) {
  const query = useDebouncedValue(text.trim());
  return useQuery({
    queryKey: ownProfileKeys.cities(query),
    queryFn: () => api.sendGet(cityPageSchema, "/cities", { query, limit: CITY_RESULT_COUNT }),
    enabled: query !== "",
    placeholderData: keepPreviousData,
    ...MEMORY_ONLY,
  });
}
