import * as z from 'zod/mini';
import { referenceOf } from '../../src/lib/domain/session';
import type { Context } from '../context';
import { PAGE_HEADERS } from '../documents/page';
import { idParams, route, type Api } from '../http/routes';
import { auditReads } from './access';
import { evidencePage } from './evidence-page';
import { readEvidence } from './evidence-record';

export function evidenceRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /insurer/sessions/:id/evidence', {
    summary: 'One page to print or hand on, with a session’s facts, timeline, photos and terms',
    scope: 'read',
    params: idParams,
    responses: { 200: { content: { 'text/html': { schema: z.string() } } } },
    async handle(request, reply) {
      const evidence = await readEvidence(ctx, request.params.id);
      const { trip, photos } = evidence;
      // So that the log answers who has seen a rider or a photo, whichever call showed them.
      await auditReads(ctx, request, [
        { action: 'session.evidence_read', subjectId: trip.id },
        { action: 'identity.read', subjectId: trip.userId },
        ...photos.map(({ id }) => ({ action: 'photo.read' as const, subjectId: id })),
      ]);
      return reply
        .type('text/html; charset=utf-8')
        .headers(PAGE_HEADERS)
        .header('content-disposition', `inline; filename="evidence-${referenceOf(trip.id)}.html"`)
        .send(evidencePage(evidence, ctx.clock.now()));
    },
  });
}
