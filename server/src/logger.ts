import { pino, type DestinationStream, type Logger } from "pino";

/** An allow-list: a driver's error also carries row values, and an HTTP client's its headers. */
function serializeError(error: Error & { code?: unknown }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
