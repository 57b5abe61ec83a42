import * as z from 'zod/mini';
import { periodQuery } from '../../src/lib/contract/back-office';
import { pageOf } from '../../src/lib/contract/common';
import { insuredSession } from '../../src/lib/contract/insured-session';
import {
  creditInput,
  periodTotals,
  reconciliation,
  riderDebt,
} from '../../src/lib/contract/ledger';
import { DAY_MS } from '../../src/lib/domain/time';
import { giveCredit, reviewBeforeCredit } from '../settlement/credits';
import { readDebts } from '../ledger/debtors';
import { ProcessorError } from '../settlement/processor';
import { reconcile } from '../settlement/reconcile';
import { readTotals } from '../ledger/totals';
import type { Context } from '../context';
import { readInsuredSession } from '../cover/insured-sessions';
import { lockSession } from '../cover/insurer-messages';
import { settlementContext } from '../cover/settlement-context';
import { pageQuery, toPage } from '../db/paging';
import { idParams, route, type Api } from '../http/routes';
import { refuseOutage } from '../outage';
import { found, invalidField } from '../refusal';
import { auditRequest } from './access';
import { readPeriod } from './period';

/** A month, with room for a change of clocks. Each hundred payments cost a call to Airwallex. */
const MAX_RECONCILED_MS = 32 * DAY_MS;

export function moneyRoutes(api: Api, ctx: Context): void {
  route(api, 'POST /insurer/sessions/:id/credits', {
    summary: 'Lower what a trip costs. The rider reads the reason. Safe to repeat with one id',
    scope: 'support',
    params: idParams,
    body: creditInput,
    returns: insuredSession,
    async handle(request) {
      const reviewed = await reviewBeforeCredit(ctx, request.params.id);
      await ctx.db.transaction(async (tx) => {
        const { id: sessionId, currency } = await lockSession(ctx, tx, request.params.id);
        if (!(await giveCredit(ctx, tx, { ...request.body, sessionId, reviewed }))) return;
        await auditRequest(ctx, tx, request, {
          action: 'session.credited',
          subjectId: sessionId,
          detail: { creditId: request.body.id, amount: request.body.amount, currency },
        });
      });
      return found(await readInsuredSession(ctx, request.params.id));
    },
  });

  route(api, 'GET /insurer/ledger/totals', {
    summary: 'A period’s totals, by currency',
    scope: 'finance',
    query: z.object(periodQuery),
    returns: periodTotals,
    handle: async ({ query }) => readTotals(ctx, await readPeriod(ctx.db, query)),
  });

  route(api, 'GET /insurer/ledger/reconciliation', {
    summary: 'Where the ledger and Airwallex differ, in a period of up to a month',
    scope: 'finance',
    query: z.object(periodQuery),
    returns: reconciliation,
    async handle({ query }) {
      const { from, to } = await readPeriod(ctx.db, query);
      if (!from || !to || to.getTime() - from.getTime() > MAX_RECONCILED_MS) {
        const message = 'Give `from` and `to`, at most a month apart.';
        throw invalidField(from ? 'to' : 'from', message);
      }
      return reconcile(settlementContext(ctx), { from, to }).catch((error: unknown) => {
        if (!(error instanceof ProcessorError)) throw error;
        return refuseOutage(ctx, 'airwallex')(error);
      });
    },
  });

  route(api, 'GET /insurer/debts', {
    summary: 'Every debt with its rider, oldest first',
    scope: 'finance',
    query: z.object(pageQuery),
    returns: pageOf(riderDebt),
    handle: async ({ query }) =>
      toPage(await readDebts(ctx, query.cursor, query.limit + 1), query.limit),
  });
}
