import { expect, test } from 'vitest';
import { errorFor } from './errors';

const CODES = {
  declined: `issuer_declined provider_declined risk_declined authentication_declined 3ds_not_supported
    no_3ds_liability_shift card_brand_not_supported rejected_by_routing_rules operation_above_limit`,
  unknown: 'issuer_unavailable provider_unavailable system_unavailable frequency_above_limit',
  conflict: 'duplicate_request invalid_status_for_operation resource_already_exists',
  rejected: `validation_error configuration_error currency_not_supported payment_method_not_allowed
    suspended_from_online_payments resource_not_found a_new_code`,
};

test.each(Object.entries(CODES))('these codes in a 400 count as %s', (kind, codes) => {
  for (const code of codes.split(/\s+/)) expect(errorFor(400, code)).toMatchObject({ kind, code });
});

test.each([
  [409, 'conflict'],
  [429, 'too_many_requests'],
  [500, 'internal_error'],
])('a %i with %s leaves the outcome unknown', (status, code) => {
  expect(errorFor(status, code).kind).toBe('unknown');
});
