import * as z from 'zod/mini';
import type { Context } from '../context';
import type { Api } from '../http/routes';
import { refuseIssues } from '../refusal';
import { auditReads } from './access';

/** A route that writes, and was given no scope for it, stops the server from starting. */
export function requireWriteScopes(api: Api): void {
  api.addHook('onRoute', ({ method, url, config }) => {
    const reads = method === 'GET' || method === 'HEAD';
    const scope = config?.scope ?? 'read';
    if (!reads && (scope === 'read' || scope === 'finance'))
      throw new Error(`${url} needs a scope`);
  });
}

/** A misspelt filter that was ignored would give every row, and look like an answer. */
export function refuseUnknownFilters(api: Api): void {
  api.addHook('preValidation', ({ query, routeOptions }, _reply, done) => {
    const schema = routeOptions.schema?.querystring;
    const known = schema instanceof z.ZodMiniObject ? Object.keys(schema.shape) : [];
    const message = `Not a parameter of this call, which takes ${known.join(', ') || 'none'}.`;
    const unknown = Object.keys(query as object).find((name) => !known.includes(name));
    refuseIssues(unknown === undefined ? [] : [{ field: unknown.slice(0, 40), message }]);
    done();
  });
}

/** The fields by which a record says who its rider is. */
const IDENTITY_FIELDS = ['holder', 'holderName', 'fullName', 'email'];

function findIdentified(value: unknown, userIds: Set<string>): void {
  if (typeof value !== 'object' || value === null) return;
  const record = value as Record<string, unknown>;
  const userId = record.userId ?? record.id;
  if (typeof userId === 'string' && IDENTITY_FIELDS.some((field) => record[field])) {
    userIds.add(userId);
  }
  for (const inner of Object.values(record)) findIdentified(inner, userIds);
}

/** Goes by the reply itself, so that no route can forget. If the entry fails, so does the reply. */
export function auditIdentityReads(api: Api, ctx: Context): void {
  api.addHook('preSerialization', async (request, _reply, payload) => {
    const userIds = new Set<string>();
    findIdentified(payload, userIds);
    const reads = [...userIds].map((subjectId) => ({
      action: 'identity.read' as const,
      subjectId,
    }));
    if (reads.length > 0) await auditReads(ctx, request, reads);
    return payload;
  });
}
