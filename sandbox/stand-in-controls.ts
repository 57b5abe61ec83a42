import * as z from 'zod/mini';
import type { Api } from '../server/http/routes';
import { Refusal } from '../server/refusal';
import { decimal, id } from '../src/lib/contract/common';
import { ApiError } from './airwallex/objects';
import { OPEN } from './airwallex/returns';
import type { Door } from './door';
import { faults } from './faults';
import type { StandIns } from './stand-ins';

const outsideReturn = z.object({
  kind: z.enum(
    ['refund', 'chargeback', 'dispute', 'dispute_won', 'dispute_lost'],
    'Use refund, chargeback, dispute, dispute_won or dispute_lost.',
  ),
  sessionId: id,
  amount: z.optional(decimal),
});

const TRIP_REFUSALS: Record<string, string> = {
  resource_not_found: 'Nothing has been paid for this trip.',
  invalid_status_for_operation: 'Airwallex makes no refund while a chargeback is open.',
  dispute_not_found: 'This trip has no open chargeback.',
};

function refuseReturn(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  const message = TRIP_REFUSALS[error.message];
  throw new Refusal('invalid_input', [
    message
      ? { field: 'sessionId', message }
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
    const { kind, sessionId, amount } = body;
    const acts = {
      refund: () => airwallex.refund(sessionId, amount),
      // One that the insurer has lost already. A `dispute` is one that is still open.
      chargeback: () => airwallex.dispute(sessionId, amount),
      dispute: () => airwallex.dispute(sessionId, amount, OPEN),
      dispute_won: () => airwallex.decideDispute(sessionId, 'WON'),
      dispute_lost: () => airwallex.decideDispute(sessionId, 'LOST'),
    };
    await acts[kind]().catch(refuseReturn);
    // So that the next call to the clock finds the job that the webhook queues.
    await airwallex.webhooksTried();
    return {};
  });
}
