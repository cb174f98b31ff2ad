const MAX_MESSAGE_LENGTH = 500;

/** An email address; a decimal, as in a coordinate; any long word, as a token, an id or an encoded route is. */
const SENSITIVE_PATTERN = /\S+(@|%40)\S+|-?\d+\.\d{2,}|\S{24,}/g;
const STACK_FRAME_PATTERN = /^\s+at /;

/** Copies an error's name, stack frames and redacted message. Its cause and other fields are dropped. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`A value of type ${typeof error} was thrown`);

  const redactedError = new Error(
    error.message.slice(0, MAX_MESSAGE_LENGTH).replace(SENSITIVE_PATTERN, "[redacted]"),
  );
  const frames = (error.stack ?? "")
    .replace(error.message, "")
    .split("\n")
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  redactedError.name = error.name;
  redactedError.stack = [`${error.name}: ${redactedError.message}`, ...frames].join("\n");
  return redactedError;
}
