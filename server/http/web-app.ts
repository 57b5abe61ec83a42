import { join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import type { Config } from '../config';
import { packagePath } from '../package-root';
import { Refusal } from '../refusal';
import { replyWithProblem } from './errors';
import { addPageHeaders } from './security-headers';

const ROOT = packagePath('dist/app');
/** The bundler puts a hash of each file's contents in the names here. */
const HASHED = join(ROOT, 'assets') + sep;
const FOR_EVER = `public, max-age=${365 * 86_400}, immutable`;
const NOT_A_SCREEN = /^\/(api|sandbox|assets)([/?]|$)/;

/** A browser opening one of the app's own addresses, as on a reload. */
function opensScreen({ method, url, headers }: FastifyRequest): boolean {
  const wantsPage = method === 'GET' && (headers.accept ?? '').includes('text/html');
  return wantsPage && !NOT_A_SCREEN.test(url);
}

/** Serves the built app, and answers whatever no other route does. */
export async function serveWebApp(pages: FastifyInstance, mode: Config['mode']): Promise<void> {
  await addPageHeaders(pages, mode);
  await pages.register(fastifyStatic, {
    root: ROOT,
    preCompressed: true,
    suppressWarning: true,
    acceptRanges: false,
    // npm gives every packed file one date, so neither validator could tell two releases apart.
    etag: false,
    lastModified: false,
    setHeaders: (reply, path) =>
      void reply.header('cache-control', path.startsWith(HASHED) ? FOR_EVER : 'no-cache'),
  });
  pages.setNotFoundHandler((request, reply) => {
    if (!opensScreen(request)) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
  pages.setErrorHandler((error: FastifyError, request, reply) => {
    // The file server has statuses of its own for paths that can name no file.
    const isOddPath = error.statusCode === 400 || error.statusCode === 403;
    replyWithProblem(isOddPath ? new Refusal('not_found') : error, request, reply);
  });
}
