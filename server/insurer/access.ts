import type { FastifyRequest } from 'fastify';
import { recordAudit, type NewAuditEntry } from '../audit/audit';
import type { Context } from '../context';
import type { Db } from '../db/database';

type Entry = Pick<NewAuditEntry, 'action' | 'subjectId' | 'detail'>;

/** The key that the request was made with, for the audit log. */
export function keyIdOf({ principal }: FastifyRequest): string {
  if (principal?.kind !== 'insurer') throw new Error('This route is not the insurer’s');
  return principal.keyId;
}

/** Audits what the request did, as its key's and dated now. Give it the change's transaction. */
export function auditRequest(
  ctx: Context,
  tx: Db,
  request: FastifyRequest,
  entry: Entry,
): Promise<void> {
  return recordAudit(tx, { ...entry, at: new Date(ctx.clock.now()), keyId: keyIdOf(request) });
}

/** Audits what a reply shows, with the call that showed it. */
export function auditReads(ctx: Context, request: FastifyRequest, reads: Entry[]): Promise<void> {
  const call = `${request.method} ${request.routeOptions.url}`;
  const shared = { at: new Date(ctx.clock.now()), keyId: keyIdOf(request), detail: { call } };
  return recordAudit(ctx.db, ...reads.map((read) => ({ ...read, ...shared })));
}
