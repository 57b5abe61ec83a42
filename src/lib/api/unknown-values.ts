import type * as z from 'zod/mini';
import { CARD_STATUSES, DELETION_STATUSES } from '../contract/account';
import { HOLD_CAUSES } from '../contract/hold';
import { DEBT_REASONS, PAYMENT_STATUSES, REFUND_STATUSES } from '../contract/payment';
import {
  END_REASONS,
  LATE_OFF_STATUSES,
  REVIEW_STATUSES,
  REVIEW_SUBJECTS,
  SESSION_STATES,
} from '../domain/session';
import { VEHICLE_STATUSES, VEHICLE_TYPES } from '../domain/vehicle';

const row = <Value extends string>(known: readonly Value[], readAs: NoInfer<Value> | null) =>
  [String(known), readAs] as const;

/**
 * A newer server may send a value that this app does not know. Each is read as the known value
 * that promises least, so that nothing shows as covered, approved or paid on a guess.
 */
const READ_AS = new Map<string, string | null>([
  row(SESSION_STATES, 'activating'),
  row(END_REASONS, null),
  row(LATE_OFF_STATUSES, 'in_review'),
  row(REVIEW_SUBJECTS, 'off'),
  row(REVIEW_STATUSES, 'open'),
  row(HOLD_CAUSES, 'insurer'),
  row(PAYMENT_STATUSES, 'pending'),
  row(REFUND_STATUSES, 'pending'),
  row(DEBT_REASONS, 'not_collected'),
  row(CARD_STATUSES, 'failed'),
  row(VEHICLE_STATUSES, 'pending'),
  row(VEHICLE_TYPES, 'classic_car'),
  row(DELETION_STATUSES, 'processing'),
]);

type Branch = Record<PropertyKey, unknown>;

/** Throws if the reply is wrong in any other way. It writes its readings into `json`. */
export function parseReply<Value>(schema: z.ZodMiniType<Value>, json: unknown): Value {
  const parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;
  for (const issue of parsed.error.issues) {
    if (issue.code !== 'invalid_value') continue;
    const holder = issue.path.slice(0, -1).reduce((at, key) => at[key] as Branch, json as Branch);
    const field = issue.path.at(-1) ?? '';
    if (typeof holder[field] === 'string') holder[field] = READ_AS.get(String(issue.values));
  }
  return schema.parse(json);
}
