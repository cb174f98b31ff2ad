import type { Dependencies } from "../composition/dependencies";
import { pingDatabase } from "../repositories/health.repository";

export async function checkHealth({ pool }: Dependencies): Promise<{ status: "ok" }> {
  await pingDatabase(pool);
  return { status: "ok" };
}
