import { useMutation, useQuery } from "@tanstack/react-query";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { showErrorToast } from "../../../components/showToast";
import { useServices } from "../../../services/useServices";

/** The location access, read again whenever the rider returns from the system settings. */
export function useLocationAccess() {
  const { location } = useServices();
  const accessQuery = useQuery({
    queryKey: ["locationAccess"],
    queryFn: () => location.getAccess(),
    ...MEMORY_ONLY,
    staleTime: 0,
    gcTime: 0,
  });
  const request = useMutation({
    mutationFn: () => location.requestAccess(),
    onSuccess: () => accessQuery.refetch(),
    onError: showErrorToast,
  });
  return { access: accessQuery.data, requestAccess: request.mutate };
}
