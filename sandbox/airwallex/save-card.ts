import * as z from 'zod/mini';
import { HOUR_MS } from '../../src/lib/domain/time';
import {
  APPROVED,
  declinedWith,
  recordAttempt,
  requireStatus,
  type Gateway,
  type Verdict,
} from './gateway';
import { ApiError, newId, type Intent } from './objects';
import { parse } from './operations';
import { CHALLENGE_CODE, isCardNumber, TEST_CARDS } from './test-cards';

const SECRET_LIFETIME_MS = HOUR_MS;
/** For cards saved with no form, so that they outlast any move of the sandbox's clock. */
const DISTANT_EXPIRY = '1299';

const submission = z.object({
  intent_id: z.string(),
  client_secret: z.string(),
  number: z.string().check(z.refine(isCardNumber)),
  /** As the form has it: `MMYY`. */
  expiry: z.optional(z.string().check(z.regex(/^(0[1-9]|1[0-2])\d\d$/))),
  payment_consent: z.object({
    next_triggered_by: z.enum(['merchant', 'customer']),
    merchant_trigger_reason: z.optional(z.string()),
  }),
  /** The cardholder's answer to a 3-D Secure challenge, once one has been set. */
  challenge_code: z.optional(z.string()),
});

function brandOf(number: string): string {
  if (number.startsWith('4')) return 'visa';
  return /^3[47]/.test(number) ? 'american express' : 'mastercard';
}

function verdictFor(number: string, code: string | undefined): Verdict {
  if (number === TEST_CARDS.refusedAtOnce) return declinedWith('risk_declined');
  if (number === TEST_CARDS.failsAuthentication) return declinedWith('authentication_declined');
  if (number !== TEST_CARDS.challenged && number !== TEST_CARDS.failsAfterChallenge)
    return APPROVED;
  if (code === undefined) {
    return { status: 'REQUIRES_CUSTOMER_ACTION', attemptStatus: 'AUTHENTICATION_REDIRECTED' };
  }
  const passes = number === TEST_CARDS.challenged && code === CHALLENGE_CODE;
  return passes ? APPROVED : declinedWith('authentication_declined');
}

/** What the framed form does: confirms a zero-amount intent, which leaves a consent. */
export function saveCard(gateway: Gateway, input: unknown): Intent {
  const { account, webhooks } = gateway;
  const { number, expiry = DISTANT_EXPIRY, ...form } = parse(submission, input);
  const intent = account.get('intent', form.intent_id);
  const expired = Date.now() - Date.parse(intent.created_at) > SECRET_LIFETIME_MS;
  if (form.client_secret !== intent.client_secret || expired)
    throw new ApiError(401, 'unauthorized');
  requireStatus(intent, 'REQUIRES_PAYMENT_METHOD', 'REQUIRES_CUSTOMER_ACTION');
  const { customer_id } = parse(z.object({ customer_id: z.string() }), intent);

  const verdict = verdictFor(number, form.challenge_code);
  // Not even the stand-in keeps the number.
  const card = {
    brand: brandOf(number),
    bin: number.slice(0, 6),
    last4: number.slice(-4),
    expiry_month: expiry.slice(0, 2),
    expiry_year: `20${expiry.slice(2)}`,
  };
  const method = { id: newId('mtd'), type: 'card', card } as const;
  account.put('method', { ...method, customer_id, status: 'CREATED' });
  const consent = account.put('consent', {
    ...form.payment_consent,
    id: intent.payment_consent_id ?? newId('cst'),
    customer_id,
    payment_method: method,
    status: verdict === APPROVED ? 'VERIFIED' : verdict.status,
  });
  webhooks.send(`payment_consent.${consent.status.toLowerCase()}`, consent);
  return recordAttempt(gateway, { ...intent, payment_consent_id: consent.id }, verdict);
}
