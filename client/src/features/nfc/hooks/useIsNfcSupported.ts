// SCAFFOLD(lead)
export function useIsNfcSupported(): boolean {
  return true;
}
