import { receiptRequestSchema } from "@kickwatt/core/schemas/entitlement";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { getEntitlement, redeemReceipt } from "../services/entitlement.service";

export function addEntitlementRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/entitlement", async (request, response) => {
    response.json(await getEntitlement(dependencies, getViewer(request)));
  });

  router.post("/entitlement", async (request, response) => {
    const { receipt } = parseInput(receiptRequestSchema, request.body);
    response.json(await redeemReceipt(dependencies, getViewer(request), receipt));
  });
}
