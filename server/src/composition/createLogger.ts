import { pino, type DestinationStream, type Logger } from "pino";

/** Keeps an error's type, code and stack. pg adds fields, such as detail, that quote row values. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, code: "code" in error ? error.code : undefined, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
