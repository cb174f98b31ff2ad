import { LANGUAGES } from "@kickwatt/core/schemas/auth";
import type { Router } from "express";
import { z } from "zod";
import type { Dependencies } from "../composition/dependencies";
import { getLanguage } from "../http/getLanguage";
import { parseInput } from "../http/parseInput";
import { LEGAL_PAGES, renderLegalPage } from "../pages/legalPage";
import { getOperator } from "../services/operator.service";

const legalPageQuerySchema = z.object({ language: z.enum(LANGUAGES).optional() });

export function addLegalRoutes(router: Router, dependencies: Dependencies): void {
  const operator = getOperator(dependencies);

  router.get("/operator", (_request, response) => {
    response.json(operator);
  });

  for (const { name, path } of LEGAL_PAGES) {
    router.get(path, (request, response) => {
      const { language = getLanguage(request) } = parseInput(legalPageQuerySchema, request.query);
      response.send(renderLegalPage(name, language, operator));
    });
  }
}
