import { once } from "node:events";
import type { Server } from "node:net";

/** Waits until server listens and returns its TCP port. */
export async function getListeningPort(server: Server): Promise<number> {
  if (!server.listening) await once(server, "listening");
  const address = server.address();
  if (address === null || typeof address === "string") {
    throw new Error(`Expected a TCP address, received ${address}`);
  }
  return address.port;
}
