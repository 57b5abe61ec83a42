import { and, eq } from 'drizzle-orm';
import * as z from 'zod/mini';
import { empty, pageOf } from '../../src/lib/contract/common';
import { quote, session } from '../../src/lib/contract/session';
import type { Context } from '../context';
import { afterCursor, pageQuery, toPage } from '../db/paging';
import { sessions } from '../db/schema/sessions';
import { riderId } from '../http/access';
import { limitRate } from '../http/rate-limit';
import { idParams, type Api } from '../http/routes';
import { readUpload, UPLOADS_PER_RIDER, uploadSchema } from '../photos/upload';
import { abandonSession, markSeen } from './abandon';
import { activate } from './activate';
import { acknowledgeAutoOff } from './auto-off';
import { endSession } from './end';
import { findSession, findSessions } from './find-sessions';
import { toSession } from './session-view';

const { id } = idParams.shape;
const PHOTOS = ['photoFront', 'photoRear'] as const;
const activation = z.object({ id, vehicleId: id, ...quote.shape });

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
  api.post(
    '/sessions',
    {
      onRequest: limitRate(ctx, UPLOADS_PER_RIDER),
      schema: {
        summary: 'Switch cover on. The same id again returns the same session',
        ...uploadSchema(activation, PHOTOS),
        response: { 200: session, 201: session },
      },
    },
    async (request, reply) => {
      const [userId, requestedAt] = [riderId(request), new Date(ctx.clock.now())];
      const { fields, photos } = await readUpload(request, activation, PHOTOS);
      const row = await activate(ctx, {
        ...fields,
        userId,
        requestedAt,
        photos: [photos.photoFront, photos.photoRear],
      });
      if (!row) return findSession(ctx, userId, fields.id);
      reply.code(201);
      return toSession(ctx, row, null);
    },
  );

  api.post(
    '/sessions/:id/end',
    {
      config: { access: ['end-token', 'rider'] },
      schema: {
        summary: 'Switch cover off, at the earlier of deviceEndedAt and now. Safe to repeat',
        params: idParams,
        body: off,
        response: { 200: session },
      },
    },
    async (request) => {
      const { params, body } = request;
      await endSession(ctx, riderId(request), params.id, {
        deviceEndedAt: body?.deviceEndedAt ? toStorable(body.deviceEndedAt) : null,
        receivedAt: new Date(ctx.clock.now()),
      });
      return findSession(ctx, riderId(request), params.id);
    },
  );

  const reports = [
    ['seen', 'Report that a phone has shown the cover as on', markSeen],
    ['abandon', 'Give up an activation, even one not received yet. Safe to repeat', abandonSession],
    ['auto-off-notice', 'Report that the rider has read the auto-off notice', acknowledgeAutoOff],
  ] as const;
  for (const [path, summary, report] of reports) {
    const schema = { summary, params: idParams, response: { 200: empty } };
    api.post(`/sessions/:id/${path}`, { schema }, async (request) => {
      await report(ctx, riderId(request), request.params.id);
      return {};
    });
  }

  api.get(
    '/sessions',
    {
      schema: {
        summary: 'The rider’s sessions, newest first',
        querystring: z.object({
          vehicleId: z.optional(id),
          ...pageQuery,
        }),
        response: { 200: pageOf(session) },
      },
    },
    async (request) => {
      const { vehicleId, cursor, limit } = request.query;
      const where = and(
        vehicleId ? eq(sessions.vehicleId, vehicleId) : undefined,
        afterCursor(sessions, cursor, 'newest'),
      );
      return toPage(await findSessions(ctx, riderId(request), where, limit + 1), limit);
    },
  );

  api.get(
    '/sessions/:id',
    { schema: { summary: 'One session', params: idParams, response: { 200: session } } },
    (request) => findSession(ctx, riderId(request), request.params.id),
  );
}
