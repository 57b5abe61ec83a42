import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { APP_VERSION_HEADER } from '../../src/lib/domain/app-version';
import { SERVER_TIME_HEADER } from '../../src/lib/contract/common';

/** Where Capacitor serves the app from, on iOS and on Android. The web app shares our origin. */
export const APP_ORIGINS = ['capacitor://localhost', 'https://localhost'];

/** A preflight costs a round trip on a weak signal. Browsers lower this to their own limits. */
const PREFLIGHT_CACHE_SECONDS = 86_400;

export async function allowAppOrigins(app: FastifyInstance): Promise<void> {
  await app.register(cors, {
    origin: APP_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    allowedHeaders: ['authorization', 'content-type', 'if-none-match', APP_VERSION_HEADER],
    exposedHeaders: [SERVER_TIME_HEADER, 'etag', 'retry-after'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
    strictPreflight: false,
  });
}
