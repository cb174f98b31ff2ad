import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { getViewer } from "../middleware/authentication";
import { deleteAccount } from "../services/account.service";

export function createAccountRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.delete("/account", async (request, response) => {
    await deleteAccount(dependencies, getViewer(request));
    response.status(204).end();
  });

  return router;
}
