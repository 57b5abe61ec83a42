import { setTimeout as sleep } from 'node:timers/promises';
import { deletionRequest } from '../../src/lib/contract/account';
import { pageOf } from '../../src/lib/contract/common';
import type { Context } from '../context';
import { riderId } from '../http/access';
import type { Api } from '../http/routes';
import { toDeletionRequest } from './deletion-view';
import { readDeletionRequest, requestDeletion } from './request';
import { revokeAtFirebase } from './revoke';

/** Our own check already refuses the rider's tokens, so a slow Firebase need not hold the reply. */
const REVOKE_WAIT_MS = 2000;

export function privacyRoutes(api: Api, ctx: Context): void {
  api.post(
    '/deletion-requests',
    {
      schema: {
        summary: 'Ask for the rider’s data to be deleted, and sign out every phone',
        response: { 200: deletionRequest, 201: deletionRequest },
      },
    },
    async (request, reply) => {
      const { row, isNew } = await requestDeletion(ctx, riderId(request));
      if (isNew) {
        const revoked = revokeAtFirebase(ctx, row.id).catch((err: unknown) => {
          request.log.warn({ err }, 'Revoking at Firebase is left to its job');
        });
        await Promise.race([revoked, sleep(REVOKE_WAIT_MS, undefined, { ref: false })]);
      }
      return reply.code(isNew ? 201 : 200).send(toDeletionRequest(row));
    },
  );

  api.get(
    '/deletion-requests',
    {
      schema: {
        summary: 'The rider’s deletion request, if there is one',
        response: { 200: pageOf(deletionRequest) },
      },
    },
    async (request) => {
      const row = await readDeletionRequest(ctx.db, riderId(request));
      return { items: row ? [toDeletionRequest(row)] : [], nextCursor: null };
    },
  );
}
