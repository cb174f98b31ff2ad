import { ERROR_STATUSES, type ErrorCode } from "@kickwatt/core/schemas/error";
import { t } from "i18next";
import { NetworkError } from "../ports/HttpClient";
import { ResponseError } from "./ApiClient";

function isErrorCode(code: string | null): code is ErrorCode {
  return code !== null && code in ERROR_STATUSES;
}

export function getErrorCodeMessage(code: string | null): string {
  return t(isErrorCode(code) ? code : "internal_error", { ns: "errors" });
}

/** Returns the translated text that tells a rider why an action failed. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ResponseError) return getErrorCodeMessage(error.code);
  return t(error instanceof NetworkError ? "network" : "unexpected", { ns: "errors" });
}
