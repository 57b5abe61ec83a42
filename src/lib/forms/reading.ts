import type * as z from 'zod/mini';
import type { FieldIssue } from '../domain/field-issue';

/** What a form's text comes to: input for the API, or everything that is wrong with it. */
export type Reading<Input> = { input: Input } | { issues: FieldIssue[] };

/** The rules speak even while other fields are empty, so that a rider learns early what bars them. */
export function reading<Input>(
  parsed: z.util.SafeParseResult<Input>,
  ruleIssues: FieldIssue[],
): Reading<Input> {
  if (parsed.success && ruleIssues.length === 0) return { input: parsed.data };
  const shapeIssues = (parsed.error?.issues ?? []).map(({ path, message }) => ({
    field: String(path[0]),
    message,
  }));
  const all = [...shapeIssues, ...ruleIssues];
  return {
    issues: all.filter(({ field }, at) => all.findIndex((issue) => issue.field === field) === at),
  };
}
