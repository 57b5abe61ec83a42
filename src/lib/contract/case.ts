import * as z from 'zod/mini';
import { id, instant } from './common';
import { line } from './fields';

/** Each kind of case, and what each of its outcomes does. */
export const CASE_OUTCOMES = {
  unconfirmed_cover: {
    bill: 'The trip is charged, and stands even if the rider abandoned it. Lifts the hold that it caused.',
    waive:
      'The trip is not charged, and is void if the rider abandoned it. Lifts the hold that it caused, and restarts the allowance.',
  },
  late_off: {
    accept:
      'The earlier time stands: the trip and its renewals are billed again, and the difference refunded. Restarts the allowance.',
    refuse: 'The trip and its bill stay as they are.',
  },
  chargeback: {
    release: 'Lifts the hold that this chargeback caused.',
    hold: 'Puts or keeps the rider on hold.',
  },
  /** No rule opens one. A database may hold some from before its upgrade. */
  doubts: {
    dismiss: 'Lifts the hold that the doubts caused, and restarts the allowance.',
    hold: 'Puts or keeps the rider on hold.',
  },
  charge_rejected: {
    retry: 'Tries the charge or the refund again now. If it is still rejected, a new case opens.',
    write_off: 'Credits what is left to pay. Not for a refund.',
  },
} as const;
export type CaseKind = keyof typeof CASE_OUTCOMES;
export type CaseOutcome<Kind extends CaseKind> = keyof (typeof CASE_OUTCOMES)[Kind];

export const CASE_KINDS = Object.keys(CASE_OUTCOMES) as [CaseKind, ...CaseKind[]];
export const CASE_STATUSES = ['open', 'resolved'] as const;

/** The outcome of a case whose cause went away before anyone resolved it. */
export const LAPSED = 'lapsed';

const fact = z.union([z.string(), z.number(), z.boolean(), z.null()]);
const evidence = z.record(z.string(), z.union([fact, z.array(z.record(z.string(), fact))]));
export type Evidence = z.infer<typeof evidence>;

export const insurerCase = z.object({
  id,
  kind: z.enum(CASE_KINDS),
  userId: id,
  sessionId: z.nullable(id),
  openedAt: instant,
  status: z.enum(CASE_STATUSES),
  /** When somebody else stops waiting for an answer, such as a bank. */
  dueAt: z.nullable(instant),
  evidence,
  /** Those that a case of this kind can be given. */
  outcomes: z.array(z.string()),
  outcome: z.nullable(z.string()),
  note: z.nullable(z.string()),
  resolvedAt: z.nullable(instant),
});
export type InsurerCase = z.infer<typeof insurerCase>;

export const resolutionInput = z.object({
  outcome: z.string('Give one of the case’s outcomes.'),
  note: line('a note', 1000),
});
export type Resolution = z.output<typeof resolutionInput>;

export const caseFilter = z.object({
  status: z.optional(z.enum(CASE_STATUSES, 'Use open or resolved.')),
  kind: z.optional(z.enum(CASE_KINDS, `Use one of ${CASE_KINDS.join(', ')}.`)),
  userId: z.optional(id),
  sessionId: z.optional(id),
});
