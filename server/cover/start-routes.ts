import * as z from 'zod/mini';
import type { FastifyRequest } from 'fastify';
import { quote, renewedSession, session } from '../../src/lib/contract/session';
import type { Context } from '../context';
import { riderId } from '../http/access';
import { refuseOutdatedApp } from '../http/app-version';
import { limitRate } from '../http/rate-limit';
import { idParams, route, type Api } from '../http/routes';
import { readUpload, UPLOADS_PER_RIDER, uploadSchema } from '../photos/upload';
import { activate } from './activate';
import { findSession } from './find-sessions';
import type { CoverRequest } from './new-session';
import { renew } from './renew';
import { toSession } from './session-view';

const { id } = idParams.shape;
const PHOTOS = ['photoFront', 'photoRear'] as const;
const activation = z.object({ id, vehicleId: id, ...quote.shape });
const renewal = z.omit(activation, { vehicleId: true });

async function readCoverRequest<Schema extends z.ZodMiniObject>(
  ctx: Context,
  request: FastifyRequest,
  schema: Schema,
) {
  const [userId, requestedAt] = [riderId(request), new Date(ctx.clock.now())];
  const { fields, photos } = await readUpload(request, schema, PHOTOS);
  const pair: CoverRequest['photos'] = [photos.photoFront, photos.photoRear];
  return { ...fields, userId, requestedAt, photos: pair };
}

export function startRoutes(api: Api, ctx: Context): void {
  const onRequest = [refuseOutdatedApp(ctx.config), limitRate(ctx, UPLOADS_PER_RIDER)];

  route(api, 'POST /sessions', {
    summary: 'Switch cover on. The same id again returns the same session',
    onRequest,
    ...uploadSchema(activation, PHOTOS),
    returns: session,
    statuses: [200, 201],
    async handle(request, reply) {
      const sent = await readCoverRequest(ctx, request, activation);
      const row = await activate(ctx, sent);
      if (!row) return findSession(ctx, sent.userId, sent.id);
      reply.code(201);
      return toSession(ctx, { row, renewalId: null, payment: null });
    },
  });

  route(api, 'POST /sessions/:id/renewal', {
    summary: 'Have a new session begin when this one runs out. Safe to repeat with the same id',
    onRequest,
    params: idParams,
    ...uploadSchema(renewal, PHOTOS),
    returns: renewedSession,
    statuses: [200, 201],
    async handle(request, reply) {
      const sent = await readCoverRequest(ctx, request, renewal);
      const isNew = await renew(ctx, request.params.id, sent);
      const running = await findSession(ctx, sent.userId, request.params.id);
      const next = running.renewal && (await findSession(ctx, sent.userId, running.renewal.id));
      reply.code(isNew ? 201 : 200);
      return { ...running, renewalSession: next };
    },
  });
}
