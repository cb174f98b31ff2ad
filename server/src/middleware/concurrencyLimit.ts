import type { RequestHandler, Response } from "express";
import { KeyedSemaphore } from "../concurrency/KeyedSemaphore";
import { getViewer } from "./authentication";

const MAX_READ_COUNT = 4;
/** A rider's writes wait for the same profile lock, each with a database connection. */
const MAX_WRITE_COUNT = 2;
/** A phone that loses its signal leaves its request open for minutes. That must not block its next requests. */
const RELEASE_TIMEOUT_MS = 5000;

function waitForClose(response: Response): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, RELEASE_TIMEOUT_MS);
    response.once("close", () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Makes a rider's further requests wait, with their bodies unread, so that one rider cannot fill the process. */
export function createRiderConcurrencyLimit(): RequestHandler {
  const readSemaphore = new KeyedSemaphore(MAX_READ_COUNT);
  const writeSemaphore = new KeyedSemaphore(MAX_WRITE_COUNT);
  return (request, response, next) => {
    const semaphore = request.method === "GET" ? readSemaphore : writeSemaphore;
    return semaphore.runExclusive(getViewer(request).id, async () => {
      if (response.destroyed) return;
      next();
      await waitForClose(response);
    });
  };
}
