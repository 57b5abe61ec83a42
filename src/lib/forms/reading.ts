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

export function pick<Whole extends object>(whole: Whole, keys: PropertyKey[]): Partial<Whole> {
  return Object.fromEntries(
    Object.entries(whole).filter(([key]) => keys.includes(key)),
  ) as Partial<Whole>;
}

/** Whether `held` has each of these values. */
export function hasAll(held: object | null | undefined, details: object): boolean {
  const entries = new Map(Object.entries(held ?? {}));
  return Object.entries(details).every(([key, value]) => entries.get(key) === value);
}
