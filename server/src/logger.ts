import pg from "pg";
import { pino, type DestinationStream, type Logger } from "pino";

const SENSITIVE_WORD_PATTERNS = [
  /@/, // An e-mail address, or a URL with a password.
  /\d{1,3}\.\d{4}/, // A coordinate.
  /[\w-]{43}/, // A token: 32 bytes in base64url.
];

/** Other systems' errors quote our input: an SMTP server's refusal names the recipient. */
function redactMessage(message: string): string {
  return message.replace(/\S+/g, (word) =>
    SENSITIVE_WORD_PATTERNS.some((pattern) => pattern.test(word)) ? "[redacted]" : word,
  );
}

/** An allow-list: a driver's error also carries row values, and an HTTP client's its headers. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: redactMessage(String(error)) };

  // SQLSTATE class 22, "data exception", quotes the rejected value. Its code identifies the cause.
  const isDataException = error instanceof pg.DatabaseError && error.code?.startsWith("22");
  return {
    type: error.name,
    code: "code" in error ? error.code : undefined,
    message: isDataException ? "data exception" : redactMessage(error.message),
    // The frames only, because a stack starts with the message.
    stack: error.stack?.match(/^ {4}at .*$/gm)?.join("\n"),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
