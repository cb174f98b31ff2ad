import { useQuery } from "@tanstack/react-query";
import { MEMORY_ONLY } from "../../../../api/queryClient";
import { useServices } from "../../../../services/useServices";

export function useIsNfcSupported(): boolean {
  const { nfc } = useServices();
  return (
    useQuery({ queryKey: ["nfcSupport"], queryFn: () => nfc.isSupported(), ...MEMORY_ONLY }).data ?? false
  );
}
