import type { ProblemCode } from '../src/lib/contract/problems';
import type { FieldIssue } from '../src/lib/domain/field-issue';

/** An expected "no". It rolls back the transaction and becomes a problem document. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly issues: FieldIssue[] = [],
  ) {
    super(code);
  }
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal('invalid_input', [{ field, message }]);
}

export function refuseIssues(issues: FieldIssue[]): void {
  if (issues.length > 0) throw new Refusal('invalid_input', issues);
}

/** For look-ups that name their owner, so another rider's row reads as missing. */
export function found<Row>(row: Row | undefined | null): Row {
  if (row === undefined || row === null) throw new Refusal('not_found');
  return row;
}
