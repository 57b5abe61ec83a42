import { randomUUID } from 'node:crypto';
import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { createFirebaseIdentity } from '../../server/adapters/firebase';
import { removeDirectory, temporaryDirectory } from '../../tests/support/temporary';
import { firebaseStandIn } from './stand-in';

const projectId = 'demo-stand-in';
const directory = await temporaryDirectory();
// Only mints, which needs no listener.
const identity = createFirebaseIdentity({ projectId, access: { emulatorHost: '127.0.0.1:0' } });
afterAll(() => removeDirectory(directory));

/** Each call is answered by a stand-in that has just started on the same directory. */
async function call(url, payload) {
  const app = Fastify();
  firebaseStandIn(app, { projectId, directory });
  return (await app.inject({ method: 'POST', url, payload })).json();
}
const signIn = async (authId) =>
  call('/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken', {
    token: await identity.mintCustomToken({ authId, tokenGeneration: 0 }),
  });
const admin = (name, body) =>
  call(`/identitytoolkit.googleapis.com/v1/projects/${projectId}/accounts:${name}`, body);
const refresh = ({ refreshToken }) =>
  call('/securetoken.googleapis.com/v1/token', {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });

test('a sign-in survives a restart, even after a kill cut the file short', async () => {
  await appendFile(join(directory, 'accounts.jsonl'), '\n{"localId":"cut sh');
  const authId = randomUUID();
  expect(await refresh(await signIn(authId))).toMatchObject({ user_id: authId });
});

test('a revoked sign-in cannot be refreshed', async () => {
  const localId = randomUUID();
  const grant = await signIn(localId);
  await admin('update', { localId, validSince: Math.floor(Date.now() / 1000) + 1 });
  expect((await refresh(grant)).error.message).toBe('TOKEN_EXPIRED');
});

test('making a deleted user again does not revive the old sign-in', async () => {
  const localId = randomUUID();
  const grant = await signIn(localId);
  await admin('delete', { localId });
  expect((await refresh(grant)).error.message).toBe('USER_NOT_FOUND');
  expect(await signIn(localId)).toMatchObject({ isNewUser: true });
  expect((await refresh(grant)).error.message).toBe('TOKEN_EXPIRED');
});
