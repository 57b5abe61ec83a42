import { PROBLEMS, type Problem, type ProblemCode } from '../contract/problems';
import type { FieldIssue } from '../domain/field-issue';

/** The failures that no server reports. */
const LOCAL_FAILURES = {
  offline: 'Connection needed',
  bad_reply: 'The server’s answer could not be read. Try again.',
  storage_failed: 'This phone could not save that. Free some storage, then try again.',
} as const;

export type FailureCode = ProblemCode | keyof typeof LOCAL_FAILURES;

const WORDING: Record<string, string | undefined> = {
  ...Object.fromEntries(Object.entries(PROBLEMS).map(([code, [, message]]) => [code, message])),
  ...LOCAL_FAILURES,
};

/** A call that did not succeed. Its message is worded for riders. */
export class ApiError extends Error {
  /** A server newer than the app may send a code that is not listed. */
  readonly code: FailureCode;
  readonly issues: FieldIssue[];

  constructor(failure: FailureCode | Problem) {
    const { code, status, detail, errors }: Partial<Problem> & { code: string } =
      typeof failure === 'string' ? { code: failure } : failure;
    // Only the server knows how long a refusal for rate lasts.
    super(status === 429 ? detail : (WORDING[code] ?? detail));
    this.code = code as FailureCode;
    this.issues = errors ?? [];
  }
}

export function hasCode(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** For a `catch`, where it is no failure that the server does not have the thing. */
export function nullIfNotFound(error: unknown): null {
  if (hasCode(error, 'not_found')) return null;
  throw error;
}

/** For code that must go on whatever went wrong: a failure of any other kind reads as `internal`. */
export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : new ApiError('internal');
}
