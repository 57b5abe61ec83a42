import { eq } from 'drizzle-orm';
import * as z from 'zod/mini';
import { appConfig } from '../../src/lib/contract/app-config';
import { line } from '../../src/lib/contract/fields';
import { insurer, terms } from '../../src/lib/contract/insurer';
import type { Context } from '../context';
import { terms as termsTable } from '../db/schema/policy';
import type { Api } from '../http/routes';
import { found } from '../refusal';
import { readPolicy, toInsurer } from './policy';

export function policyRoutes(api: Api, ctx: Context): void {
  api.get(
    '/config',
    {
      config: { access: 'public' },
      schema: { summary: 'What the app needs before sign-in', response: { 200: appConfig } },
    },
    () => ctx.config.app,
  );

  api.get(
    '/help',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The insurer’s contacts, advice after an accident and privacy notice',
        response: { 200: insurer },
      },
    },
    async () => toInsurer(await readPolicy(ctx.db)),
  );

  api.get(
    '/terms/:version',
    {
      config: { access: 'public' },
      schema: {
        summary: 'One version of the terms',
        params: z.object({ version: line('a version', 100) }),
        response: { 200: terms },
      },
    },
    async ({ params }) => {
      const [row] = await ctx.db
        .select()
        .from(termsTable)
        .where(eq(termsTable.version, params.version));
      return found(row);
    },
  );
}
