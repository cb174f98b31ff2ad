import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { getViewer } from "../middleware/authentication";
import { deleteAccount } from "../services/account.service";

export function addAccountRoutes(router: Router, dependencies: Dependencies): void {
  router.delete("/account", async (request, response) => {
    await deleteAccount(dependencies, getViewer(request));
    response.status(204).end();
  });
}
