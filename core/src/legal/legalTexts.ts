import type { Language } from "../schemas/auth";
import de from "./de.json";
import en from "./en.json";

/** The texts of the app's legal screens and of the server's public pages. */
export const LEGAL_TEXTS: Record<Language, typeof en> = { en, de };
