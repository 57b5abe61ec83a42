import { hash, randomBytes } from 'node:crypto';
import { and, eq, gt, isNotNull, isNull, ne, notExists, or } from 'drizzle-orm';
import type { DocumentLink, DocumentRequest } from '../../src/lib/contract/document';
import type { Session } from '../../src/lib/contract/session';
import { DAY_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { findSession } from '../cover/find-sessions';
import type { Db } from '../db/database';
import { documentLinks, type DocumentLinkRow } from '../db/schema/documents';
import { deletionRequests } from '../db/schema/privacy';
import { users } from '../db/schema/riders';
import { expirySweep } from '../jobs/expiry';
import type { Sweep } from '../jobs/sweep';

export const DOCUMENTS_PATH = '/documents';

/** 128 bits, in 22 characters that can still be typed from paper. */
const SECRET_BYTES = 16;
/** A certificate has to outlast a long tour. The others are opened once and saved. */
const LIFETIME_MS = { certificate: 30 * DAY_MS, receipt: 7 * DAY_MS, statement: 7 * DAY_MS };

export function urlOf({ config }: Context, secret: string): string {
  return `${config.publicUrl}${DOCUMENTS_PATH}/${secret}`;
}

export async function createLink(
  ctx: Context,
  userId: string,
  request: DocumentRequest,
): Promise<DocumentLink> {
  if (request.kind !== 'statement') await findSession(ctx, userId, request.sessionId);
  const secret = randomBytes(SECRET_BYTES).toString('base64url');
  const createdAt = new Date(ctx.clock.now());
  const expiresAt = new Date(createdAt.getTime() + LIFETIME_MS[request.kind]);
  await ctx.db
    .insert(documentLinks)
    .values({ ...request, digest: hash('sha256', secret), userId, createdAt, expiresAt });
  return { url: urlOf(ctx, secret), expiresAt: expiresAt.toISOString() };
}

/** The trip as a link may show it, to anybody: with no reason that the insurer gave, and no card. */
export function forLink(trip: Session): Session {
  return {
    ...trip,
    insurerReason: trip.insurerReason && '',
    credits: trip.credits.map((credit) => ({ ...credit, reason: '' })),
    paid: trip.paid && { ...trip.paid, card: null },
  };
}

/**
 * Signing out everywhere closes every link, and so do a change of address and a request for deletion.
 * One made after that request, by a rider who wants their documents first, works until erasure begins.
 */
export async function findLink(ctx: Context, secret: string): Promise<DocumentLinkRow | undefined> {
  const erasureBegun = ctx.db
    .select()
    .from(deletionRequests)
    .where(and(eq(deletionRequests.userId, users.id), ne(deletionRequests.status, 'received')));
  const [row] = await ctx.db
    .select({ link: documentLinks })
    .from(documentLinks)
    .innerJoin(users, and(eq(users.id, documentLinks.userId), isNotNull(users.email)))
    .where(
      and(
        eq(documentLinks.digest, hash('sha256', secret)),
        gt(documentLinks.expiresAt, new Date(ctx.clock.now())),
        or(isNull(users.linksClosedAt), gt(documentLinks.createdAt, users.linksClosedAt)),
        notExists(erasureBegun),
      ),
    );
  return row?.link;
}

export async function forgetDocumentLinks(tx: Db, userId: string): Promise<void> {
  await tx.delete(documentLinks).where(eq(documentLinks.userId, userId));
}

export function documentSweeps(ctx: Context): Sweep[] {
  return [expirySweep(ctx, 'expired-document-links', documentLinks)];
}
