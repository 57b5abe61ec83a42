import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

export interface ErrorSummary {
  type: string;
  message: string;
  code?: string;
  constraint?: string;
  frames?: string[];
  cause?: ErrorSummary;
}

/** pg-boss reports a plain copy of the error that it met. */
function isErrorLike(value: unknown): value is Error {
  return typeof (value as Partial<Error> | null | undefined)?.message === 'string';
}

/** An error without the values that libraries put in theirs: query parameters and addresses. */
export function summariseError(error: unknown): ErrorSummary {
  if (!isErrorLike(error)) return { type: typeof error, message: 'Not an Error' };
  const { code, constraint } = error as { code?: string; constraint?: string };
  const message =
    error instanceof DrizzleQueryError
      ? 'A query failed'
      : error.message.slice(0, 500).replace(/"[^"]*"?|\S+@\S+/g, '[removed]');
  return {
    type: error.constructor.name,
    message,
    code,
    constraint,
    frames: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .slice(1, 9)
      .map((frame) => frame.trim()),
    cause: error.cause === undefined ? undefined : summariseError(error.cause),
  };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: summariseError },
      hooks: {
        // Given an error and no message, pino would use the error's own, unsummarised.
        logMethod(args, method) {
          const [fields, message] = args as unknown[];
          const error: unknown =
            fields instanceof Error ? fields : (fields as { err?: unknown } | undefined)?.err;
          if (error instanceof Error && (message === undefined || message === error.message)) {
            method.call(this, fields, 'Error');
          } else {
            method.apply(this, args);
          }
        },
      },
    },
    destination,
  );
}
