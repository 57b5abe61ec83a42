import { randomBytes } from 'node:crypto';
import * as z from 'zod/mini';
import {
  APPROVED,
  checkAmount,
  declinedWith,
  recordAttempt,
  requireStatus,
  saveIntent,
  type Gateway,
} from './gateway';
import { ApiError, newId, timestamp, type Intent } from './objects';
import { makeRefund } from './returns';
import { TEST_CARDS } from './test-cards';

export interface Operation {
  /** The method, and the path under `/api/v1/pa`. */
  route: `${'GET' | 'POST'} /${string}`;
  /** `input` is the body or the query. */
  run(gateway: Gateway, input: unknown, id: string): object;
}

export function parse<Input>(schema: z.ZodMiniType<Input>, input: unknown): Input {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new ApiError(400, 'validation_error', { source: result.error.issues[0]?.path.join('.') });
}

function operation<Shape extends z.core.$ZodShape>(
  route: Operation['route'],
  shape: Shape,
  run: (gateway: Gateway, input: z.output<z.ZodMiniObject<Shape>>, id: string) => object,
): Operation {
  const schema = z.object(shape);
  return { route, run: (gateway, input, id) => run(gateway, parse(schema, input), id) };
}

const reference = z.string().check(z.minLength(1), z.maxLength(64));
export const requestFields = { request_id: reference };
const metadata = z.optional(
  z
    .record(z.string().check(z.maxLength(50)), z.string().check(z.maxLength(500)))
    .check(z.refine((pairs) => Object.keys(pairs).length <= 50)),
);

function read(path: string, kind: 'intent' | 'consent' | 'method'): Operation {
  return operation(`GET /${path}/:id`, {}, ({ account }, _query, id) => account.get(kind, id));
}

/** A list gives no more of an intent's attempt than its id. */
function asListed(object: object): object {
  const attempt = (object as Partial<Intent>).latest_payment_attempt;
  return attempt ? { ...object, latest_payment_attempt: { id: attempt.id } } : object;
}

const moment = z.optional(z.iso.datetime({ offset: true }));

/** Times are kept to the second, so a bound is too. */
function isWithin(
  time: string | undefined,
  from: string | undefined,
  to: string | undefined,
): boolean {
  const ms = Date.parse(time ?? '');
  return !(ms < Date.parse(from ?? '') - 999 || ms > Date.parse(to ?? ''));
}

function list(path: string, kind: 'customer' | 'intent' | 'refund', filter: string): Operation {
  const paging = z.object({
    page_num: z._default(z.coerce.number(), 0),
    page_size: z._default(z.coerce.number(), 10),
    from_created_at: moment,
    to_created_at: moment,
  });
  return {
    route: `GET /${path}`,
    run({ account }, query) {
      const { page_num: page, page_size: size, ...span } = parse(paging, query);
      const key = parse(z.object({ [filter]: z.optional(reference) }), query)[filter];
      const all = account
        .list(kind, key)
        .filter((object) =>
          isWithin(
            (object as Partial<Intent>).created_at,
            span.from_created_at,
            span.to_created_at,
          ),
        );
      const end = (page + 1) * size;
      return { has_more: all.length > end, items: all.slice(end - size, end).map(asListed) };
    },
  };
}

function disable(path: string, kind: 'consent' | 'method'): Operation {
  return operation(`POST /${path}/:id/disable`, {}, ({ account, webhooks }, _body, id) => {
    const object = account.get(kind, id);
    if (object.status === 'DISABLED') throw new ApiError(400, 'invalid_status_for_operation');
    const disabled = account.put(kind, { ...object, status: 'DISABLED' });
    if (kind === 'consent') webhooks.send('payment_consent.disabled', disabled);
    return disabled;
  });
}

export const OPERATIONS = {
  createCustomer: operation(
    'POST /customers/create',
    { merchant_customer_id: reference },
    ({ account }, body) => {
      if (account.list('customer', body.merchant_customer_id).length > 0) {
        throw new ApiError(400, 'resource_already_exists');
      }
      return account.put('customer', { ...body, id: newId('cus') });
    },
  ),
  listCustomers: list('customers', 'customer', 'merchant_customer_id'),
  readConsent: read('payment_consents', 'consent'),
  disableConsent: disable('payment_consents', 'consent'),
  readMethod: read('payment_methods', 'method'),
  disableMethod: disable('payment_methods', 'method'),

  createIntent: operation(
    'POST /payment_intents/create',
    {
      ...requestFields,
      merchant_order_id: reference,
      customer_id: z.optional(z.string()),
      metadata,
      amount: z.number(),
      currency: z.string().check(z.regex(/^[A-Z]{3}$/)),
    },
    (gateway, body) => {
      checkAmount(body.amount, body.currency);
      if (body.customer_id !== undefined) gateway.account.get('customer', body.customer_id);
      return saveIntent(gateway, {
        ...body,
        id: newId('int'),
        status: 'REQUIRES_PAYMENT_METHOD',
        captured_amount: 0,
        client_secret: randomBytes(24).toString('base64url'),
        created_at: timestamp(),
      });
    },
  ),
  listIntents: list('payment_intents', 'intent', 'merchant_order_id'),
  readIntent: read('payment_intents', 'intent'),
  confirmIntent: operation(
    'POST /payment_intents/:id/confirm',
    {
      ...requestFields,
      customer_id: z.string(),
      payment_consent_id: z.string(),
      payment_method: z.object({ id: z.string() }),
      triggered_by: z.literal('merchant'),
    },
    (gateway, { request_id, customer_id, payment_consent_id, payment_method }, id) => {
      const intent = gateway.account.get('intent', id);
      requireStatus(intent, 'REQUIRES_PAYMENT_METHOD');
      const consent = gateway.account.get('consent', payment_consent_id);
      const method = gateway.account.get('method', payment_method.id);
      const usable =
        consent.status === 'VERIFIED' &&
        consent.next_triggered_by === 'merchant' &&
        consent.customer_id === customer_id &&
        intent.customer_id === customer_id &&
        consent.payment_method.id === method.id &&
        method.status !== 'DISABLED';
      if (!usable) throw new ApiError(400, 'validation_error', { source: 'payment_consent_id' });

      const { bin, last4 } = method.card;
      const { declinesCharges } = TEST_CARDS;
      const badCard = declinesCharges.startsWith(bin) && declinesCharges.endsWith(last4);
      const verdict =
        gateway.scripts.get(intent.merchant_order_id)?.shift() ??
        (gateway.declining || badCard ? declinedWith('issuer_declined') : APPROVED);
      return recordAttempt(gateway, { ...intent, request_id, payment_consent_id }, verdict);
    },
  ),
  cancelIntent: operation(
    'POST /payment_intents/:id/cancel',
    requestFields,
    (gateway, body, id) => {
      const intent = gateway.account.get('intent', id);
      requireStatus(intent, 'REQUIRES_PAYMENT_METHOD', 'REQUIRES_CUSTOMER_ACTION');
      return saveIntent(gateway, {
        ...intent,
        ...body,
        status: 'CANCELLED',
        next_action: undefined,
      });
    },
  ),

  createRefund: operation(
    'POST /refunds/create',
    {
      ...requestFields,
      payment_intent_id: z.string(),
      metadata,
      amount: z.optional(z.number().check(z.positive())),
    },
    makeRefund,
  ),
  listRefunds: list('refunds', 'refund', 'payment_intent_id'),
  listDisputes: operation(
    'GET /payment_disputes',
    {
      payment_intent_id: z.optional(z.string()),
      from_updated_at: moment,
      to_updated_at: moment,
      page: z._default(z.string(), '0'),
      size: z._default(z.coerce.number(), 10),
    },
    ({ account }, { page, size, ...query }) => {
      const all = account
        .list('dispute', query.payment_intent_id)
        .filter(({ updated_at }) =>
          isWithin(updated_at, query.from_updated_at, query.to_updated_at),
        );
      const start = page === '0' ? 0 : all.findIndex(({ id }) => btoa(id) === page);
      const next = all[start + size];
      return { items: all.slice(start, start + size), ...(next && { page_after: btoa(next.id) }) };
    },
  ),
} satisfies Record<string, Operation>;

export type OperationName = keyof typeof OPERATIONS;
