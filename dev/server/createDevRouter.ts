import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { parseInput } from "@kickwatt/server/http/parseInput";
import { createErrorHandler } from "@kickwatt/server/middleware/errorHandler";
import { json, Router } from "express";
import { z } from "zod";
import { createDemoSession } from "../demo/demoAccounts";
import { createFriendRouter } from "./createFriendRouter";
import type { Mailbox } from "./startMailbox";

const LISTED_MAIL_COUNT = 3;

/** The routes behind the dev panel, mounted at /dev. */
export function createDevRouter(dependencies: Dependencies, mailbox: Mailbox): Router {
  const router = Router().use(json());

  router.get("/mails", (_request, response) => {
    response.json(mailbox.mails.slice(0, LISTED_MAIL_COUNT));
  });

  router.post("/sessions", async (request, response) => {
    const { handle } = parseInput(z.object({ handle: z.string().nullable() }), request.body);
    response.json(await createDemoSession(dependencies, handle));
  });

  return router.use(createFriendRouter(dependencies), createErrorHandler(dependencies));
}
