import { signInLinkSchema } from "@kickwatt/core/schemas/auth";
import type { Router } from "express";
import { getLanguage } from "../http/getLanguage";
import { parseInput } from "../http/parseInput";
import { renderAppLinkPage } from "../pages/appLinkPage";

const TEXTS = {
  en: {
    title: "Sign in to Kickwatt",
    message: "Not on the phone that has Kickwatt? Enter the code from the mail in the app.",
  },
  de: {
    title: "Bei Kickwatt anmelden",
    message: "Kickwatt ist auf einem anderen Gerät? Gib dort den Code aus der E-Mail ein.",
  },
};

/** The page does not use the token up, because mail scanners open links. */
export function addSignInLinkRoutes(router: Router): void {
  router.get("/link/sign-in", (request, response) => {
    const { token } = parseInput(signInLinkSchema, request.query);
    const language = getLanguage(request);
    response.send(
      renderAppLinkPage({ language, ...TEXTS[language], appPath: `link/sign-in?token=${token}` }),
    );
  });
}
