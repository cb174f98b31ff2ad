import { entitlementResponseSchema, type EntitlementResponse } from "@kickwatt/core/schemas/entitlement";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { isNonRetryableError } from "../../../api/ApiClient";
import type { RiderServices } from "../../../services/useRider";
import { getProfileStorageKey } from "../../../storage/profileStorage";
import { paywallKeys } from "./entitlement";

function getReceiptKey({ profileId }: RiderServices): string {
  return getProfileStorageKey(profileId, "unsentReceipt");
}

/** Keeps a newer receipt that was stored while the request for receipt was in flight. */
async function removeStoredReceipt(rider: RiderServices, receipt: string): Promise<void> {
  const key = getReceiptKey(rider);
  if ((await AsyncStorage.getItem(key)) === receipt) await AsyncStorage.removeItem(key);
}

function applyEntitlement({ profileStore, queryClient }: RiderServices, response: EntitlementResponse): void {
  queryClient.setQueryData(paywallKeys.entitlement, response);
  profileStore.setState({ isPro: response.isPro, proUntil: response.proUntil });
}

/** The receipt stays stored until the server has answered, so that a paid purchase survives a lost connection. */
export async function submitReceipt(rider: RiderServices, receipt: string): Promise<EntitlementResponse> {
  await AsyncStorage.setItem(getReceiptKey(rider), receipt);
  try {
    const response = await rider.api.sendRequest(entitlementResponseSchema, {
      method: "POST",
      path: "/entitlement",
      body: { receipt },
    });
    await removeStoredReceipt(rider, receipt);
    applyEntitlement(rider, response);
    return response;
  } catch (error) {
    if (isNonRetryableError(error)) await removeStoredReceipt(rider, receipt);
    throw error;
  }
}

export async function submitStoredReceipt(rider: RiderServices): Promise<void> {
  const receipt = await AsyncStorage.getItem(getReceiptKey(rider));
  if (receipt) await submitReceipt(rider, receipt);
}
