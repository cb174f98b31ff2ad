import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import { hasErrorCode, type ApiClient } from "../../../../api/ApiClient";

/** Also succeeds for a record that is already gone, after a lost response or a deletion on another phone. */
export async function deleteRecord(api: ApiClient, path: string): Promise<void> {
  try {
    await api.sendRequest(emptyResponseSchema, { method: "DELETE", path });
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error;
  }
}
