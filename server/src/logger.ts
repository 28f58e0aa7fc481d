import { pino, type Logger } from 'pino';

/** Leaves out other properties: PostgreSQL errors carry row values in `detail` and `where`. */
function serializeError({ name, code, message, stack, cause }: NodeJS.ErrnoException): object {
  const serializedCause = cause instanceof Error ? serializeError(cause) : undefined;
  return { type: name, code, message, stack, cause: serializedCause };
}

export function createLogger(level: string, destination?: pino.DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
