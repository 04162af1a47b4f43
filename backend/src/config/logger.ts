import SQLite from 'better-sqlite3';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Environment } from './environment.ts';

interface LoggedError {
  type: string;
  code?: string;
  message?: string;
  stackFrames?: string[];
  cause?: LoggedError;
}

/**
 * Keeps only the messages of SQLite and system errors, which name a column or a file. Any other
 * message or property can quote personal data, as Drizzle's and JSON.parse's do.
 */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, syscall, message, stack = '', cause } = error as NodeJS.ErrnoException;
  return {
    type: error.constructor.name,
    code,
    message: syscall || error instanceof SQLite.SqliteError ? message : undefined,
    stackFrames: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm) ?? [],
    cause: cause ? serializeError(cause) : undefined,
  };
}

/** Writes JSON lines to `destination`, by default standard output. Log an error under the key `err`. */
export function createLogger(
  level: Environment['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
