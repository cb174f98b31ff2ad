import {
  emailLinkRequestSchema,
  passwordSignInRequestSchema,
  signInLinkSchema,
  verifyRequestSchema,
} from "@kickwatt/core/schemas/auth";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { createAddressRateLimit, createEmailRateLimit } from "../middleware/rateLimits";
import { getLinkAccount, signInByEmail, signInByPassword } from "../services/auth.service";
import { sendSignInMail } from "../services/signInMail.service";

export function addAuthRoutes(router: Router, dependencies: Dependencies): void {
  const addressRateLimit = createAddressRateLimit(dependencies);
  const mailRateLimit = createEmailRateLimit(dependencies, "mailByEmail");
  const passwordRateLimit = createEmailRateLimit(dependencies, "passwordByEmail");

  router.post("/auth/email-link", addressRateLimit, mailRateLimit, async (request, response) => {
    response
      .status(202)
      .json(await sendSignInMail(dependencies, parseInput(emailLinkRequestSchema, request.body)));
  });

  router.post("/auth/link-account", addressRateLimit, async (request, response) => {
    response.json(await getLinkAccount(dependencies, parseInput(signInLinkSchema, request.body).token));
  });

  router.post("/auth/verify", addressRateLimit, async (request, response) => {
    response.json(await signInByEmail(dependencies, parseInput(verifyRequestSchema, request.body)));
  });

  router.post("/auth/password", addressRateLimit, passwordRateLimit, async (request, response) => {
    response.json(
      await signInByPassword(dependencies, parseInput(passwordSignInRequestSchema, request.body)),
    );
  });
}
