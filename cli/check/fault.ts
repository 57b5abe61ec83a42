import { describeError } from '../describe-error';

/** What is wrong with a service, and how the operator mends it. */
export class Fault extends Error {
  constructor(
    problem: string,
    readonly mend: string,
  ) {
    super(problem);
  }
}

/** A network error says only "fetch failed", and its cause says why. */
function withCauses(error: unknown): string {
  const { cause } = error as Error;
  return [...new Set([describeError(error), ...(cause ? [withCauses(cause)] : [])])].join(': ');
}

/** For the `catch` of one step of a check. `mend` may depend on the error's code or status. */
export function faultWith(
  mend: (error: { code?: string; status?: number }) => string,
): (error: unknown) => never {
  return (error) => {
    throw error instanceof Fault ? error : new Fault(withCauses(error), mend(error as object));
  };
}
