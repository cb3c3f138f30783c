import { pick } from 'es-toolkit';
import { pino, type DestinationStream, type Logger } from 'pino';

/** The error fields that never hold a value from a request or a row. */
interface DiagnosticFields {
  code?: unknown;
  constraint?: unknown;
  table?: unknown;
  routine?: unknown;
  status?: unknown;
  responseCode?: unknown;
}

function listStackFrames(error: Error): string[] {
  return (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line.startsWith('at '));
}

/** Omits `message` and `detail`: PostgreSQL, Drizzle and SMTP errors quote values and addresses in them. */
function serializeError(thrownValue: unknown): object {
  if (!(thrownValue instanceof Error)) return { type: typeof thrownValue };
  const error: Error & DiagnosticFields = thrownValue;
  return {
    type: error.constructor.name,
    ...pick(error, ['code', 'constraint', 'table', 'routine', 'status', 'responseCode']),
    stack: listStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** A JSON logger that keeps personal data out. Log an error as `{ err }`, with a fixed message. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      // Fastify and its plugins log a request's URL under these keys.
      redact: { paths: ['req', 'path'], remove: true },
    },
    destination,
  );
}
