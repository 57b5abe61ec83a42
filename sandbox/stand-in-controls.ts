import * as z from 'zod/mini';
import type { Api } from '../server/http/routes';
import type { Door } from './door';
import { faults } from './faults';
import type { StandIns } from './stand-ins';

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
}
