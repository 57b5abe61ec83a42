import { eq } from 'drizzle-orm';
import { Webhook } from 'standardwebhooks';
import type { Context } from '../context';
import { readInsuredSession } from '../cover/insured-sessions';
import { deletionRequests } from '../db/schema/privacy';
import type { EventType } from '../../src/lib/contract/back-office';
import type { Handlers } from '../jobs/jobs';
import { readDeletions } from './deletions';
import { readVehicle } from './review';
import { readEndpoint } from './webhook-endpoint';

/** The shortest wait that Standard Webhooks recommends, and well inside a job's two minutes. */
const DELIVERY_TIMEOUT_MS = 15_000;

/** The subject as it stands now, or undefined if it has been erased. */
async function readSubject(ctx: Context, type: EventType, id: string): Promise<object | undefined> {
  switch (type) {
    case 'vehicle.submitted': {
      const vehicle = await readVehicle(ctx, id);
      // Identity documents leave only in reply to a key.
      return vehicle && { ...vehicle, holder: undefined };
    }
    case 'deletion.requested':
      return (await readDeletions(ctx.db, eq(deletionRequests.id, id), 1))[0];
    case 'session.started':
    case 'session.ended':
    case 'session.failed':
    case 'charge.settled':
      return readInsuredSession(ctx, id);
    default:
      return undefined;
  }
}

export function webhookHandlers(ctx: Context): Pick<Handlers, 'insurer-webhook'> {
  return {
    async 'insurer-webhook'({ type, subjectId, at }, jobId) {
      const endpoint = await readEndpoint(ctx);
      if (!endpoint) return;
      const data = await readSubject(ctx, type, subjectId);
      if (!data) return;

      const body = JSON.stringify({ type, timestamp: at, data });
      // Real time even in the sandbox, because the receiver checks it against its own clock.
      const sentAt = new Date();
      const response = await fetch(endpoint.url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'webhook-id': jobId,
          'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
          'webhook-signature': new Webhook(endpoint.secret).sign(jobId, sentAt, body),
        },
        body,
        redirect: 'manual',
        signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The insurer’s endpoint answered ${response.status}`);
    },
  };
}
