import { and, eq, isNull } from 'drizzle-orm';
import * as z from 'zod/mini';
import { recordAudit } from '../audit/audit';
import type { Context } from '../context';
import { photos } from '../db/schema/photos';
import { riderId } from '../http/access';
import { idParams, route, type Api } from '../http/routes';
import { refuseOutage } from '../outage';
import { found } from '../refusal';

const jpeg = z.unknown().register(z.globalRegistry, { type: 'string', format: 'binary' });

export function photoRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /photos/:id', {
    summary: 'A photo, for its owner or the insurer',
    access: ['insurer', 'rider'],
    params: idParams,
    responses: { 200: { content: { 'image/jpeg': { schema: jpeg } } } },
    async handle(request, reply) {
      const { principal, params } = request;
      const keyId = principal?.kind === 'insurer' ? principal.keyId : null;
      const owned = keyId ? undefined : eq(photos.userId, riderId(request));
      const [row] = await ctx.db
        .select({ id: photos.id })
        .from(photos)
        .where(and(eq(photos.id, params.id), isNull(photos.discardAt), owned));
      const { id } = found(row);
      const bytes = found(await ctx.photoStore.get(id).catch(refuseOutage(ctx, 'photo store')));
      if (keyId) {
        const at = new Date(ctx.clock.now());
        await recordAudit(ctx.db, { at, keyId, action: 'photo.read', subjectId: id });
      }
      return reply.type('image/jpeg').send(bytes);
    },
  });
}
