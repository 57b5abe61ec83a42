import * as z from 'zod/mini';
import type { Api } from '../server/http/routes';
import { Refusal } from '../server/refusal';
import { decimal, id } from '../src/lib/contract/common';
import { ApiError } from './airwallex/objects';
import type { Door } from './door';
import { faults } from './faults';
import type { StandIns } from './stand-ins';

const outsideReturn = z.object({
  kind: z.enum(['refund', 'chargeback'], 'Use refund or chargeback.'),
  sessionId: id,
  amount: z.optional(decimal),
});

function refuseReturn(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  throw new Refusal('invalid_input', [
    error.message === 'resource_not_found'
      ? { field: 'sessionId', message: 'Nothing has been paid for this trip.' }
      : {
          field: 'amount',
          message: 'Use an amount in the trip’s currency, up to what is left of the payment.',
        },
  ]);
}

/** The controls that need no server: mail, faults and the payment stand-in's books. */
export function standInControls(controls: Api, standIns: StandIns, door: Door): void {
  const mailQuery = z.object({
    to: z.optional(z.string().check(z.trim(), z.toLowerCase())),
    limit: z.optional(z.pipe(z.coerce.number(), z.int().check(z.gte(1)))),
  });
  controls.get('/mail', { schema: { querystring: mailQuery } }, ({ query }) => ({
    items: standIns.mail.list(query.to || undefined).slice(0, query.limit),
  }));

  controls.get('/faults', () => door.faults);
  controls.put('/faults', { schema: { body: faults } }, ({ body }) => {
    standIns.airwallex.setPayments(body.payments ?? 'succeed');
    standIns.mail.setDown(body.mailDown ?? false);
    return (door.faults = body);
  });

  controls.get('/payments', () => ({ items: standIns.airwallex.books() }));
  controls.post('/payments', { schema: { body: outsideReturn } }, async ({ body }) => {
    const { airwallex } = standIns;
    const make = body.kind === 'refund' ? 'refund' : 'dispute';
    await airwallex[make](body.sessionId, body.amount).catch(refuseReturn);
    // So that the next call to the clock finds the job that the webhook queues.
    await airwallex.webhooksTried();
    return {};
  });
}
