import { DAY_MS } from "@kickwatt/core/units/conversions";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { useRider, type RiderServices } from "../../../services/useRider";
import { getProfileStorageKey } from "../../../storage/profileStorage";
import { paywallKeys } from "./entitlement";

/** A store does not report that a pending purchase has lapsed. An approval after this time still unlocks Pro. */
const PENDING_LIFETIME_MS = 3 * DAY_MS;

/** unsentReceipt is that of a completed purchase. purchasePendingSince is in epoch milliseconds. */
type PurchaseField = "unsentReceipt" | "purchasePendingSince";

/** "pending" awaits the store's approval. "unconfirmed" is complete in the store, and the server has not answered. */
type UnfinishedPurchase = "pending" | "unconfirmed";

export function readPurchaseField(
  { profileId }: RiderServices,
  field: PurchaseField,
): Promise<string | null> {
  return AsyncStorage.getItem(getProfileStorageKey(profileId, field));
}

/** A null value removes field. */
export async function writePurchaseField(
  { profileId, queryClient }: RiderServices,
  field: PurchaseField,
  value: string | null,
): Promise<void> {
  const key = getProfileStorageKey(profileId, field);
  await (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value));
  await queryClient.invalidateQueries({ queryKey: paywallKeys.unfinishedPurchase });
}

async function readUnfinishedPurchase(rider: RiderServices): Promise<UnfinishedPurchase | null> {
  if (await readPurchaseField(rider, "unsentReceipt")) return "unconfirmed";
  const pendingSince = await readPurchaseField(rider, "purchasePendingSince");
  return pendingSince && Date.now() - Number(pendingSince) < PENDING_LIFETIME_MS ? "pending" : null;
}

export function useUnfinishedPurchase(): UnfinishedPurchase | null {
  const rider = useRider();
  const { data } = useQuery({
    queryKey: paywallKeys.unfinishedPurchase,
    queryFn: () => readUnfinishedPurchase(rider),
    ...MEMORY_ONLY,
  });
  return data ?? null;
}
