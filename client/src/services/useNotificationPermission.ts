import { useMutation, useQuery } from "@tanstack/react-query";
import { MEMORY_ONLY } from "../api/queryClient";
import { showErrorToast } from "../components/showToast";
import { useServices } from "./useServices";

/** The notification permission, read again whenever the rider returns from the system settings. */
export function useNotificationPermission() {
  const { push } = useServices();
  const query = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => push.getPermission(),
    ...MEMORY_ONLY,
    staleTime: 0,
  });
  const request = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: () => query.refetch(),
    onError: showErrorToast,
  });
  return { permission: query.data, requestPermission: request.mutate };
}
