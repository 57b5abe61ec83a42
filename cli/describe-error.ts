/** A failed query's own message holds its parameters, so its cause speaks for it. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return 'params' in error ? describeError(error.cause) : error.message;
}
