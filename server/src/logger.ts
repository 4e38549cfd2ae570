import { pino, type DestinationStream, type Logger } from "pino";

/** Keeps only the stack: a PostgreSQL error's other fields quote the row's values. */
function serializeError(error: unknown): string | undefined {
  return error instanceof Error ? error.stack : String(error);
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
