import { createStartLinkPath } from "@kickwatt/core/links/startLink";
import { idSchema } from "@kickwatt/core/schemas/common";
import type { Router } from "express";
import { z } from "zod";
import type { Dependencies } from "../composition/dependencies";
import { requireFound } from "../http/ApiError";
import { getLanguage } from "../http/getLanguage";
import { parseInput } from "../http/parseInput";
import { renderAppLinkPage } from "../pages/appLinkPage";

const START_TEXTS = {
  en: {
    title: "Start a ride",
    message: "This link starts a ride in Kickwatt, the ride tracker for e-scooters.",
  },
  de: {
    title: "Fahrt starten",
    message: "Dieser Link startet eine Fahrt in Kickwatt, dem Fahrten-Tracker für E-Scooter.",
  },
};

const startLinkQuerySchema = z.object({ scooter: idSchema.optional() });

/** The start link's page, and the files with which each platform hands /link/* to the app. */
export function addAppLinkRoutes(router: Router, { environment }: Dependencies): void {
  router.get("/link/start", (request, response) => {
    const { scooter } = parseInput(startLinkQuerySchema, request.query);
    const language = getLanguage(request);
    response.send(
      renderAppLinkPage({ language, ...START_TEXTS[language], appPath: createStartLinkPath(scooter) }),
    );
  });

  router.get("/.well-known/apple-app-site-association", (_request, response) => {
    const appId = requireFound(environment.APPLE_APP_ID ?? null, "APPLE_APP_ID");
    response.json({ applinks: { details: [{ appIDs: [appId], components: [{ "/": "/link/*" }] }] } });
  });

  router.get("/.well-known/assetlinks.json", (_request, response) => {
    const fingerprints = requireFound(
      environment.ANDROID_CERT_FINGERPRINTS ?? null,
      "ANDROID_CERT_FINGERPRINTS",
    );
    const target = {
      namespace: "android_app",
      package_name: environment.ANDROID_PACKAGE_NAME,
      sha256_cert_fingerprints: fingerprints,
    };
    response.json([{ relation: ["delegate_permission/common.handle_all_urls"], target }]);
  });
}
