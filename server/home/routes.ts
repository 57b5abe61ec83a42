import { hash } from 'node:crypto';
import * as z from 'zod/mini';
import { home, type Home } from '../../src/lib/contract/home';
import { claimOf } from '../auth/authenticate';
import { toPaymentMethod } from '../cards/cards';
import type { Context } from '../context';
import { toCoverOnHome } from '../cover/on-home';
import { route, type Api } from '../http/routes';
import { toInsurer } from '../policy/policy';
import { toDeletionRequest } from '../privacy/request';
import { found, Refusal } from '../refusal';
import { toVehicle } from '../vehicles/vehicle-view';
import { readHome } from './read-home';

const bySeq = (a: { seq: number }, b: { seq: number }): number => a.seq - b.seq;

/** Weak, because `asOf` is left out. A proxy that compresses the reply would make it so anyway. */
function tagOf(content: Omit<Home, 'asOf'>): string {
  const digest = hash('sha256', JSON.stringify(content), 'base64url');
  return `W/"${digest.slice(0, 22)}"`;
}

export function homeRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /home', {
    summary: 'Everything that Home shows. 304 if If-None-Match has its ETag',
    access: ['rider-claim'],
    responses: { 200: home, 304: z.undefined() },
    async handle(request, reply) {
      const nowMs = ctx.clock.now();
      const [row] = await readHome(ctx.db, claimOf(request));
      if (!row) throw new Refusal('unauthorized');
      const content: Omit<Home, 'asOf'> = {
        user: { id: row.user.id, email: found(row.user.email) },
        holder: row.holder,
        paymentMethods: row.cards.sort(bySeq).map(toPaymentMethod),
        debts: row.debts,
        vehicles: row.vehicles.sort(bySeq).map((vehicle) => toVehicle(vehicle, row.policy)),
        ...toCoverOnHome(ctx, row, nowMs),
        holds: row.holds,
        hold: row.holds[0] ?? null,
        deletionRequest: row.deletions.map(toDeletionRequest)[0] ?? null,
        insurer: toInsurer(row.policy),
        minAppVersion: ctx.config.minAppVersion ?? null,
        terms: row.terms.sort((a, b) => (a.version < b.version ? -1 : 1)),
      };
      const tag = tagOf(content);
      reply.header('etag', tag);
      if (request.headers['if-none-match']?.includes(tag)) return reply.code(304).send();
      return { asOf: new Date(nowMs).toISOString(), ...content };
    },
  });
}
