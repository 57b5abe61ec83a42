import swagger from '@fastify/swagger';
import type { FastifyContextConfig, FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { OpenAPIV3_1 } from 'openapi-types';
import * as z from 'zod/mini';
import { API_PREFIX, SERVER_TIME_HEADER } from '../../src/lib/contract/common';
import { problem, PROBLEMS } from '../../src/lib/contract/problems';
import { packageVersion } from '../package-root';
import { DEFAULT_ACCESS, type Principal } from './access';

const bearer = (description: string): OpenAPIV3_1.HttpSecurityScheme => ({
  type: 'http',
  scheme: 'bearer',
  description,
});

type Scheme = Exclude<Principal['kind'], 'rider-claim'>;

const SECURITY_SCHEMES: Record<Scheme, OpenAPIV3_1.HttpSecurityScheme> = {
  rider: bearer('A Firebase ID token'),
  insurer: bearer('An insurer key, with the scope that the call names'),
  'end-token': bearer('The `endToken` of the session in the path'),
};

const DESCRIPTION = [
  'Amounts are decimal strings, times are ISO 8601 in UTC, and ids are UUIDs.',
  `Every reply gives the server's time in its \`${SERVER_TIME_HEADER}\` header.`,
  'A JSON body may hold 64 kB. Refusals are RFC 9457 problem documents with one of these codes.',
  '\n\n| Code | Status | Meaning |\n| --- | --- | --- |\n',
  ...Object.entries(PROBLEMS).map(([code, row]) => `| \`${code}\` | ${row.join(' | ')} |\n`),
].join(' ');

const PROBLEM_RESPONSE = {
  description: 'A refusal or a failure',
  content: { 'application/problem+json': { schema: { $ref: '#/components/schemas/Problem' } } },
};

function securityOf({
  access = DEFAULT_ACCESS,
  scope = 'read',
}: FastifyContextConfig): Record<string, string[]>[] {
  if (access === 'public') return [];
  return access.map((kind) => ({
    [kind === 'rider-claim' ? 'rider' : kind]: kind === 'insurer' ? [scope] : [],
  }));
}

/** Call before adding routes. It describes those of `api` from their schemas. */
export async function describeApi(api: FastifyInstance, publicUrl: string): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pay Per Use Vehicle', version: packageVersion, description: DESCRIPTION },
      servers: [{ url: publicUrl }],
      components: {
        securitySchemes: SECURITY_SCHEMES,
        schemas: { Problem: z.toJSONSchema(problem) as OpenAPIV3_1.SchemaObject },
      },
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      return {
        url,
        schema: {
          ...schema,
          tags: [url.slice(API_PREFIX.length).split('/')[1] ?? ''],
          security: securityOf(route.route.config ?? {}),
          response: { ...(schema.response as object), default: PROBLEM_RESPONSE },
        },
      };
    },
  });
  api.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    api.swagger(),
  );
}
