import * as z from 'zod/mini';
import { periodQuery } from '../../src/lib/contract/back-office';
import { id, pageOf } from '../../src/lib/contract/common';
import { sessionFilter } from '../../src/lib/contract/insured-session';
import { ledgerEntry, premium } from '../../src/lib/contract/ledger';
import type { Context } from '../context';
import { listInsuredSessions } from '../cover/insured-sessions';
import { premiumsCsv, readPremiums } from '../cover/premiums';
import { pageQuery, toPage } from '../db/paging';
import { csvHeaders, wantsCsv } from '../http/csv';
import { route, type Api } from '../http/routes';
import { ledgerCsv, readEntries } from '../ledger/ledger';
import { invalidField } from '../refusal';
import { readPeriod } from './period';

const LISTINGS = [
  { name: 'ledger', what: 'Ledger entries', item: ledgerEntry, read: readEntries, csv: ledgerCsv },
  {
    name: 'premiums',
    what: 'The bordereau: each original, additional and return premium',
    item: premium,
    read: readPremiums,
    csv: premiumsCsv,
  },
];

async function tripIdOf(ctx: Context, reference: string): Promise<string> {
  const [trip, another] = await listInsuredSessions(ctx, { reference }, 2);
  if (trip && !another) return trip.id;
  const message = trip ? 'More than one trip fits. Give its whole id.' : 'No trip fits.';
  throw invalidField('reference', message);
}

/** The ledger and the bordereau, each as pages or as one CSV. */
export function listingRoutes(api: Api, ctx: Context): void {
  for (const { name, what, item, read, csv } of LISTINGS) {
    route(api, `GET /insurer/${name}`, {
      summary: `${what}, oldest first. With \`Accept: text/csv\`, all of them as CSV`,
      scope: 'finance',
      // Much of a row is random ids, and compressing those takes longer than reading them.
      compress: false,
      query: z.object({
        ...periodQuery,
        sessionId: z.optional(id),
        reference: sessionFilter.shape.reference,
        ...pageQuery,
      }),
      returns: pageOf(item),
      async handle(request, reply) {
        const { reference, cursor, limit } = request.query;
        const sessionId =
          request.query.sessionId ?? (reference && (await tripIdOf(ctx, reference)));
        const filter = { ...(await readPeriod(ctx.db, request.query)), sessionId };
        if (!wantsCsv(request)) {
          return toPage<z.infer<typeof item>>(
            await read(ctx.db, filter, { cursor, limit: limit + 1 }),
            limit,
          );
        }
        const stream = await csv(ctx.db, filter);
        reply.headers(csvHeaders(`${name}.csv`));
        // A stream is sent as it is, without the schema that describes the JSON.
        return stream as never;
      },
    });
  }
}
