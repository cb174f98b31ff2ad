import { domainToASCII, domainToUnicode } from "node:url";
import { emailSchema } from "@kickwatt/core/schemas/auth";
import { ApiError } from "../http/ApiError";

function convertDomain(email: string, convert: (domain: string) => string): string {
  return email.replace(/[^@]+$/, (domain) => convert(domain));
}

/** The one spelling under which an address is stored, limited and mailed: mara@xn--mller-kva.example for mara@müller.example. */
export function encodeEmail(email: string): string {
  const asciiEmail = emailSchema.safeParse(convertDomain(email, domainToASCII)).data;
  if (!asciiEmail) throw new ApiError("validation_failed", "email: invalid internationalized domain name");
  return asciiEmail;
}

/** The spelling of a stored address that its rider sees. */
export function decodeEmail(asciiEmail: string): string {
  return convertDomain(asciiEmail, domainToUnicode);
}
