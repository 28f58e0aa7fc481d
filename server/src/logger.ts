import { pino, type Logger } from 'pino';

/** Leaves out other properties: PostgreSQL errors carry row values in `detail` and `where`. */
function serializeError(error: Error & { code?: string }) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: pino.DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
