import { LANGUAGES, type Language } from "@kickwatt/core/schemas/auth";
import type { Request } from "express";

/** The supported language that the Accept-Language header prefers. */
export function getLanguage(request: Request): Language {
  const preferredLanguage = request.acceptsLanguages(...LANGUAGES);
  return LANGUAGES.find((language) => language === preferredLanguage) ?? "en";
}
