import * as z from 'zod/mini';
import { pageOf } from '../../src/lib/contract/common';
import { reportedSession, session } from '../../src/lib/contract/session';
import type { Context } from '../context';
import { aheadOfBulkReads } from '../db/bulk-read';
import { pageQuery, toPage } from '../db/paging';
import { riderId } from '../http/access';
import { idParams, route, type Api } from '../http/routes';
import { findSession, findSessionIfAny, listSessions } from './find-sessions';
import { abandonSession, acknowledgeEndNotice, endSession, markSeen } from './rider-messages';
import { withoutPersonalData } from './session-view';
import { startRoutes } from './start-routes';

const TIME_MESSAGE = 'Give a time in ISO 8601, such as 2027-05-01T09:30:00Z.';
const off = z.nullish(
  z.object({
    deviceEndedAt: z.nullish(z.iso.datetime({ offset: true, error: TIME_MESSAGE })),
  }),
);

/** No clock is wrong enough to stop an off, so a time that the database cannot hold is cut to fit. */
const toStorable = (time: string): Date =>
  new Date(Math.min(Math.max(Date.parse(time), 0), Date.UTC(9999, 0)));

export function coverRoutes(api: Api, ctx: Context): void {
  startRoutes(api, ctx);

  route(api, 'POST /sessions/:id/end', {
    summary: 'Switch cover off, at the earlier of deviceEndedAt and now. Safe to repeat',
    description:
      'It reaches the session’s renewals too. Dated before a renewal’s start, it cancels that renewal. 404 once the account has been erased.',
    access: ['end-token', 'rider'],
    params: idParams,
    body: off,
    returns: session,
    async handle(request) {
      const { params, body } = request;
      const deviceEndedAt = body?.deviceEndedAt ? toStorable(body.deviceEndedAt) : null;
      const ended = await aheadOfBulkReads(async () => {
        await endSession(ctx, { id: params.id, userId: riderId(request) }, deviceEndedAt);
        return findSession(ctx, riderId(request), params.id);
      });
      return request.principal?.kind === 'end-token' ? withoutPersonalData(ended) : ended;
    },
  });

  const reports = [
    ['seen', 'Report that a phone has shown the cover as on', markSeen],
    [
      'abandon',
      'Void an activation that no phone has shown, even one not received yet',
      abandonSession,
    ],
  ] as const;
  for (const [path, summary, report] of reports) {
    route(api, `POST /sessions/:id/${path}`, {
      summary,
      params: idParams,
      returns: reportedSession,
      async handle(request) {
        const [userId, { id }] = [riderId(request), request.params];
        await report(ctx, { id, userId });
        return { session: await findSessionIfAny(ctx, userId, id) };
      },
    });
  }

  route(api, 'POST /sessions/:id/auto-off-notice', {
    summary: 'Report that the rider has read the notice of an auto-off, or of the insurer’s end',
    params: idParams,
    handle: (request) =>
      acknowledgeEndNotice(ctx, { id: request.params.id, userId: riderId(request) }),
  });

  route(api, 'GET /sessions', {
    summary: 'The rider’s sessions, newest first',
    query: z.object({
      vehicleId: z.optional(idParams.shape.id),
      ...pageQuery,
    }),
    returns: pageOf(session),
    async handle(request) {
      const { limit, ...filter } = request.query;
      return toPage(await listSessions(ctx, riderId(request), filter, limit + 1), limit);
    },
  });

  route(api, 'GET /sessions/:id', {
    summary: 'One session',
    params: idParams,
    returns: session,
    handle: (request) => findSession(ctx, riderId(request), request.params.id),
  });
}
