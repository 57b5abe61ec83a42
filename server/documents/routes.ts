import { Readable } from 'node:stream';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import * as z from 'zod/mini';
import { documentLink, documentRequest, statementYear } from '../../src/lib/contract/document';
import { tryAgainIn } from '../../src/lib/domain/wait';
import { HOUR_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { findSession } from '../cover/find-sessions';
import type { DocumentLinkRow } from '../db/schema/documents';
import { riderId } from '../http/access';
import { csvHeaders } from '../http/csv';
import { limitRate, spend, spendAsRider, Throttled } from '../http/rate-limit';
import { route, type Api } from '../http/routes';
import { readPolicy } from '../policy/policy';
import { found, Refusal } from '../refusal';
import { certificate } from './certificate';
import { createLink, DOCUMENTS_PATH, findLink, forLink, urlOf } from './links';
import { documentPage, errorPage, PAGE_HEADERS, type Issue } from './page';
import { receipt } from './receipt';
import { statementPage } from './statement';
import { statementCsv } from './statement-csv';
import { tripsOfYear, type TripsOfYear, type YearRequest } from '../cover/trips-of-year';

const HTML = 'text/html; charset=utf-8';

/** Counted for each link, so that one holder cannot shut out the holders of another. */
const OPENINGS = { name: 'document-opening', max: 120, windowMs: HOUR_MS };
const LINKS = { name: 'document-link', max: 60, windowMs: HOUR_MS };
/** A statement reads a whole year, so all of a rider's links and downloads share this. */
const STATEMENTS = { name: 'statement', max: 30, windowMs: HOUR_MS };

async function readYear(ctx: Context, request: YearRequest): Promise<TripsOfYear> {
  await spendAsRider(ctx, request.userId, STATEMENTS);
  return tripsOfYear(ctx, request);
}

const yearOf = ({ userId, year, createdAt }: DocumentLinkRow): YearRequest => ({
  userId,
  year: found(year),
  until: createdAt,
  redact: forLink,
});

async function sendCsv(ctx: Context, reply: FastifyReply, request: YearRequest) {
  const csv = Readable.from(statementCsv(await readYear(ctx, request)));
  return reply.headers(csvHeaders(`statement-${request.year}.csv`)).send(csv);
}

export function documentRoutes(api: Api, ctx: Context): void {
  route(api, 'POST /document-links', {
    summary: 'Make a link to a certificate, a receipt or a year’s statement',
    preHandler: limitRate(ctx, LINKS),
    body: documentRequest,
    returns: documentLink,
    statuses: [201],
    handle: (request) => createLink(ctx, riderId(request), request.body),
  });

  route(api, 'GET /statements/:year', {
    summary: 'A year’s trips and what they cost, as CSV',
    params: z.object({ year: z.pipe(z.coerce.number(), statementYear) }),
    responses: {},
    handle: (request, reply) =>
      sendCsv(ctx, reply, { userId: riderId(request), year: request.params.year }),
  });
}

async function compose(
  ctx: Context,
  link: DocumentLinkRow,
  issue: Issue,
): Promise<string | Readable> {
  const { kind, userId, sessionId } = link;
  if (kind === 'statement')
    return Readable.from(statementPage(await readYear(ctx, yearOf(link)), issue));
  const trip = forLink(await findSession(ctx, userId, found(sessionId)));
  return documentPage(
    kind === 'certificate'
      ? await certificate(ctx, trip, issue, link.createdAt)
      : receipt(trip, issue),
    issue,
  );
}

function explain(error: Error): [status: number, title: string, advice: string] {
  if (error instanceof Throttled) {
    return [429, 'This document has been opened too often', tryAgainIn(error.retryAfterSeconds)];
  }
  if (error instanceof Refusal && error.code === 'not_found') {
    const advice = 'It has expired, been closed or been mistyped. Ask its holder for a new one.';
    return [404, 'This link does not work', advice];
  }
  return [503, 'This document is unavailable right now', 'Try again in a moment.'];
}

/** The pages that links lead to. People read them, so their failures are pages too. */
export function documentPages(pages: FastifyInstance, ctx: Context): void {
  type ByLink = { Params: { secret: string } };

  async function open(secret: string): Promise<DocumentLinkRow> {
    const link = found(await findLink(ctx, secret));
    await spend(ctx, link.digest, OPENINGS);
    return link;
  }

  pages.addHook('onRequest', (_request, reply, done) => {
    reply.headers(PAGE_HEADERS);
    done();
  });
  pages.setErrorHandler((err: FastifyError, request, reply) => {
    const [status, title, advice] = explain(err);
    if (status >= 500) request.log.error({ err }, 'A document failed');
    if (err instanceof Throttled) reply.header('retry-after', err.retryAfterSeconds);
    return reply.code(status).type(HTML).send(errorPage(title, advice));
  });

  pages.get<ByLink>(`${DOCUMENTS_PATH}/:secret`, async ({ params: { secret } }, reply) => {
    const link = await open(secret);
    const policy = await readPolicy(ctx.db);
    const { expiresAt } = link;
    const issue = { policy, nowMs: ctx.clock.now(), url: urlOf(ctx, secret), expiresAt };
    return reply.type(HTML).send(await compose(ctx, link, issue));
  });

  pages.get<ByLink>(`${DOCUMENTS_PATH}/:secret/csv`, async ({ params }, reply) => {
    return sendCsv(ctx, reply, yearOf(await open(params.secret)));
  });
}
