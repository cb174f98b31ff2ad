import { createProfileLinkPath } from "@kickwatt/core/links/profileLink";
import { handleSchema } from "@kickwatt/core/schemas/profile";
import type { Router } from "express";
import { z } from "zod";
import { getLanguage } from "../http/getLanguage";
import { parseInput } from "../http/parseInput";
import { renderAppLinkPage } from "../pages/appLinkPage";

const profileLinkQuerySchema = z.object({ handle: handleSchema });

function createTexts(handle: string) {
  return {
    en: {
      title: `Follow ${handle}`,
      message:
        "This link opens a profile in Kickwatt, the ride tracker for e-scooters. Install the app first if you don't have it.",
    },
    de: {
      title: `${handle} folgen`,
      message:
        "Dieser Link öffnet ein Profil in Kickwatt, dem Fahrten-Tracker für E-Scooter. Installiere die App, falls du sie noch nicht hast.",
    },
  };
}

/** The page reads no profile, so it is the same whether or not the handle exists. */
export function addProfileLinkRoutes(router: Router): void {
  router.get("/link/rider", (request, response) => {
    const { handle } = parseInput(profileLinkQuerySchema, request.query);
    const language = getLanguage(request);
    response.send(
      renderAppLinkPage({
        language,
        ...createTexts(handle)[language],
        appPath: createProfileLinkPath(handle),
      }),
    );
  });
}
