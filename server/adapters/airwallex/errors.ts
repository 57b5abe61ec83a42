import { ProcessorError } from '../../settlement/processor';

const DECLINES = new Set([
  'issuer_declined',
  'provider_declined',
  'risk_declined',
  'authentication_declined',
  '3ds_not_supported',
  'no_3ds_liability_shift',
  'card_brand_not_supported',
  'rejected_by_routing_rules',
  'operation_above_limit',
]);

/** Codes, of errors and of failed attempts alike, that say nothing about the card. */
export const OUTAGES = new Set([
  'issuer_unavailable',
  'provider_unavailable',
  'system_unavailable',
  'frequency_above_limit',
]);

const CONFLICTS = new Set([
  'duplicate_request',
  'invalid_status_for_operation',
  'resource_already_exists',
]);

export function errorFor(status: number, code: string | undefined): ProcessorError {
  // An error with no code did not come from Airwallex's API, but from something in between.
  if (code === undefined) return new ProcessorError('unknown', `http_${status}`);
  if (status === 409 || status === 429 || status >= 500 || OUTAGES.has(code)) {
    return new ProcessorError('unknown', code);
  }
  if (DECLINES.has(code)) return new ProcessorError('declined', code);
  return new ProcessorError(CONFLICTS.has(code) ? 'conflict' : 'rejected', code, { status });
}
