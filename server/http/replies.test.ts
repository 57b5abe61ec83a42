import Fastify from 'fastify';
import { expect, test } from 'vitest';
import * as z from 'zod/mini';
import { id, pageOf } from '../../src/lib/contract/common';
import { replyWithProblem } from './errors';
import { checkReplies } from './replies';

const ID = '3f2b8c1e-5d4a-4e6f-9a7b-1c2d3e4f5a6b';

function replyWith(item: object) {
  const app = Fastify().setSerializerCompiler(checkReplies).setErrorHandler(replyWithProblem);
  const schema = { response: { 200: pageOf(z.object({ id })) } };
  return app.get('/', { schema }, () => ({ items: [item], nextCursor: null })).inject('/');
}

test('a reply loses whatever its schema does not name', async () => {
  const reply = await replyWith({ id: ID, consentId: 'private' });
  expect(reply.json()).toEqual({ items: [{ id: ID }], nextCursor: null });
});

test('a reply that breaks its schema is not sent', async () => {
  const reply = await replyWith({ id: 'private' });
  expect(reply.statusCode).toBe(500);
  expect(reply.body).not.toContain('private');
});
