import type { FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { periodQuery } from '../../src/lib/contract/back-office';
import { id, pageOf } from '../../src/lib/contract/common';
import { insuredSession, sessionFilter } from '../../src/lib/contract/insured-session';
import {
  creditInput,
  ledgerEntry,
  periodTotals,
  reconciliation,
  riderDebt,
} from '../../src/lib/contract/ledger';
import { DAY_MS } from '../../src/lib/domain/time';
import { recordAudit } from '../audit/audit';
import { giveCredit, reviewBeforeCredit } from '../settlement/credits';
import { readDebts } from '../ledger/debtors';
import { readEntries } from '../ledger/ledger';
import { ledgerCsv } from '../ledger/ledger-csv';
import { ProcessorError } from '../settlement/processor';
import { reconcile } from '../settlement/reconcile';
import { readTotals } from '../ledger/totals';
import type { Context } from '../context';
import { listInsuredSessions, readInsuredSession } from '../cover/insured-sessions';
import { lockSession } from '../cover/insurer-messages';
import { settlementContext } from '../cover/settlement-context';
import { pageQuery, toPage } from '../db/paging';
import { idParams, type Api } from '../http/routes';
import { refuseOutage } from '../outage';
import { found, Refusal } from '../refusal';
import { keyIdOf, needs, readsMoney } from './access';
import { readPeriod } from './period';

/** A month, with room for a change of clocks. Each hundred payments cost a call to Airwallex. */
const MAX_RECONCILED_MS = 32 * DAY_MS;

const wantsCsv = ({ headers }: FastifyRequest): boolean =>
  /\btext\/csv\b/i.test(headers.accept ?? '');

async function tripIdOf(ctx: Context, reference: string): Promise<string> {
  const [trip, another] = await listInsuredSessions(ctx, { reference }, 2);
  if (trip && !another) return trip.id;
  const message = trip ? 'More than one trip fits. Give its whole id.' : 'No trip fits.';
  throw new Refusal('invalid_input', [{ field: 'reference', message }]);
}

export function moneyRoutes(api: Api, ctx: Context): void {
  api.post(
    '/insurer/sessions/:id/credits',
    {
      config: needs('support'),
      schema: {
        summary: 'Lower what a trip costs. The rider reads the reason. Safe to repeat with one id',
        params: idParams,
        body: creditInput,
        response: { 200: insuredSession },
      },
    },
    async (request) => {
      const reviewed = await reviewBeforeCredit(ctx, request.params.id);
      await ctx.db.transaction(async (tx) => {
        const { id: sessionId, currency } = await lockSession(ctx, tx, request.params.id);
        if (!(await giveCredit(ctx, tx, { ...request.body, sessionId, reviewed }))) return;
        await recordAudit(tx, {
          at: new Date(ctx.clock.now()),
          keyId: keyIdOf(request),
          action: 'session.credited',
          subjectId: sessionId,
          detail: { creditId: request.body.id, amount: request.body.amount, currency },
        });
      });
      return found(await readInsuredSession(ctx, request.params.id));
    },
  );

  api.get(
    '/insurer/ledger',
    {
      config: readsMoney,
      // Most of an entry is random ids, and compressing those takes longer than reading them.
      compress: false,
      schema: {
        summary: 'Ledger entries, oldest first. With `Accept: text/csv`, all of them as CSV',
        querystring: z.object({
          ...periodQuery,
          sessionId: z.optional(id),
          reference: sessionFilter.shape.reference,
          ...pageQuery,
        }),
        response: { 200: pageOf(ledgerEntry) },
      },
    },
    async (request, reply) => {
      const { reference, cursor, limit } = request.query;
      const sessionId = request.query.sessionId ?? (reference && (await tripIdOf(ctx, reference)));
      const filter = { ...(await readPeriod(ctx.db, request.query)), sessionId };
      if (wantsCsv(request)) {
        reply.type('text/csv; charset=utf-8');
        reply.header('content-disposition', 'attachment; filename="ledger.csv"');
        // A stream is sent as it is, without the schema that describes the JSON.
        return ledgerCsv(ctx.db, filter) as never;
      }
      const afterSeq = cursor === undefined ? undefined : Number(cursor);
      return toPage(await readEntries(ctx.db, filter, { afterSeq, limit: limit + 1 }), limit);
    },
  );

  api.get(
    '/insurer/ledger/totals',
    {
      config: readsMoney,
      schema: {
        summary: 'A period’s totals, by currency',
        querystring: z.object(periodQuery),
        response: { 200: periodTotals },
      },
    },
    async ({ query }) => readTotals(ctx, await readPeriod(ctx.db, query)),
  );

  api.get(
    '/insurer/ledger/reconciliation',
    {
      config: readsMoney,
      schema: {
        summary: 'Where the ledger and Airwallex differ, in a period of up to a month',
        querystring: z.object(periodQuery),
        response: { 200: reconciliation },
      },
    },
    async ({ query }) => {
      const { from, to } = await readPeriod(ctx.db, query);
      if (!from || !to || to.getTime() - from.getTime() > MAX_RECONCILED_MS) {
        const message = 'Give `from` and `to`, at most a month apart.';
        throw new Refusal('invalid_input', [{ field: from ? 'to' : 'from', message }]);
      }
      return reconcile(settlementContext(ctx), { from, to }).catch((error: unknown) => {
        if (!(error instanceof ProcessorError)) throw error;
        return refuseOutage(ctx, 'airwallex')(error);
      });
    },
  );

  api.get(
    '/insurer/debts',
    {
      config: readsMoney,
      schema: {
        summary: 'Every debt with its rider, oldest first',
        querystring: z.object(pageQuery),
        response: { 200: pageOf(riderDebt) },
      },
    },
    async ({ query }) => toPage(await readDebts(ctx, query.cursor, query.limit + 1), query.limit),
  );
}
