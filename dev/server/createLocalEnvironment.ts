import { environmentSchema, type Environment } from "@kickwatt/server/composition/environment";

/** The server's environment for development and tests. variables must hold DATABASE_URL and SMTP_URL. */
export function createLocalEnvironment(variables: Partial<Record<keyof Environment, string>>): Environment {
  return environmentSchema.parse({
    MAIL_FROM: "Kickwatt <hello@kickwatt.example>",
    PUBLIC_URL: "https://kickwatt.example",
    OPERATOR_NAME: "Example Mobility GmbH",
    OPERATOR_ADDRESS: "Musterstraße 1, 10115 Berlin, Germany",
    LOG_LEVEL: "warn",
    ...variables,
  });
}
