import * as z from 'zod/mini';
import { appConfig } from '../../src/lib/contract/app-config';
import { line } from '../../src/lib/contract/fields';
import { insurer, terms } from '../../src/lib/contract/insurer';
import type { Context } from '../context';
import { route, type Api } from '../http/routes';
import { found } from '../refusal';
import { readPolicy, readTerms, toInsurer } from './policy';

export function policyRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /config', {
    summary: 'What the app needs before sign-in',
    access: 'public',
    returns: appConfig,
    handle: () => ctx.config.app,
  });

  route(api, 'GET /help', {
    summary: 'The insurer’s contacts, advice after an accident and privacy notice',
    access: 'public',
    returns: insurer,
    handle: async () => toInsurer(await readPolicy(ctx.db)),
  });

  route(api, 'GET /terms/:version', {
    summary: 'One version of the terms',
    access: 'public',
    params: z.object({ version: line('a version', 100) }),
    returns: terms,
    handle: async ({ params }) => found(await readTerms(ctx.db, params.version)),
  });
}
