import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { claimsOf, unsignedToken } from '../../sandbox/firebase/tokens';
import { createFirebaseIdentity } from '../../server/adapters/firebase';

export const PROJECT_ID = 'demo-contract';

/** Firebase dates sign-ins and revocations to the second. */
const nextSecond = () => sleep(1010 - (Date.now() % 1000));

/** What we rely on from Firebase Authentication, through our adapter and the app's own SDK. */
export function firebaseContract(emulatorHost: string): void {
  const identity = createFirebaseIdentity({ projectId: PROJECT_ID, access: { emulatorHost } });
  afterAll(() => identity.close());

  async function exchange(customToken: string) {
    const app = initializeApp({ apiKey: 'key', projectId: PROJECT_ID }, randomUUID());
    onTestFinished(() => deleteApp(app));
    const auth = initializeAuth(app);
    connectAuthEmulator(auth, `http://${emulatorHost}`, { disableWarnings: true });
    return (await signInWithCustomToken(auth, customToken)).user;
  }
  const signIn = async (authId: string = randomUUID(), tokenGeneration = 3) =>
    exchange(await identity.mintCustomToken({ authId, tokenGeneration }));

  test('a custom token becomes an ID token that lasts an hour', async () => {
    const authId = randomUUID();
    const verified = await identity.verifyIdToken(await (await signIn(authId)).getIdToken());
    expect(verified).toMatchObject({ authId, tokenGeneration: 3 });
    expect((verified!.expiresAtMs - Date.now()) / 60_000).toBeCloseTo(60, 0);
  });

  test('a refreshed token keeps the claim of its own sign-in', async () => {
    const user = await signIn();
    const first = await user.getIdToken();
    await signIn(user.uid, 4);
    await nextSecond();
    const refreshed = await user.getIdToken(true);
    expect(refreshed).not.toBe(first);
    expect(await identity.verifyIdToken(refreshed)).toMatchObject({ tokenGeneration: 3 });
  });

  test('revoking refuses earlier tokens and allows a new sign-in', async () => {
    const user = await signIn();
    const token = await user.getIdToken();
    await nextSecond();
    await identity.revoke(user.uid);
    expect(await identity.verifyIdToken(token)).toBeNull();
    await expect(user.reload()).rejects.toMatchObject({ code: 'auth/user-token-expired' });
    expect(await identity.verifyIdToken(await (await signIn(user.uid)).getIdToken())).toBeTruthy();
  });

  test('a deleted user can neither use a token nor refresh it', async () => {
    const user = await signIn();
    const token = await user.getIdToken();
    await identity.deleteUser(user.uid);
    expect(await identity.verifyIdToken(token)).toBeNull();
    await expect(user.getIdToken(true)).rejects.toMatchObject({
      code: expect.stringMatching(/^auth\/(user-token-expired|invalid-refresh-token)$/),
    });
  });

  test('a custom token makes its user again after deletion', async () => {
    const authId = randomUUID();
    const customToken = await identity.mintCustomToken({ authId, tokenGeneration: 0 });
    await exchange(customToken);
    await identity.deleteUser(authId);
    const token = await (await exchange(customToken)).getIdToken();
    expect(await identity.verifyIdToken(token)).toMatchObject({ authId });
  });

  test('revoking or deleting a user who never reached Firebase succeeds', async () => {
    await expect(identity.revoke(randomUUID())).resolves.toBeUndefined();
    await expect(identity.deleteUser(randomUUID())).resolves.toBeUndefined();
  });

  test.each([
    ['has expired', { exp: 1 }],
    ['is for another project', { aud: 'demo-other' }],
    ['did not come from our sign-in', { tokenGeneration: undefined }],
  ])('an ID token that %s is refused', async (_, change) => {
    const claims = claimsOf(await (await signIn()).getIdToken());
    expect(await identity.verifyIdToken(unsignedToken(claims))).toBeTruthy();
    expect(await identity.verifyIdToken(unsignedToken({ ...claims, ...change }))).toBeNull();
  });

  test('text that is no custom token is refused', async () => {
    await expect(exchange('nonsense')).rejects.toMatchObject({ code: 'auth/invalid-custom-token' });
  });

  test('a browser on another origin may call it', async () => {
    const origin = 'http://localhost:5173';
    const { headers } = await fetch(`http://${emulatorHost}/securetoken.googleapis.com/v1/token`, {
      method: 'OPTIONS',
      headers: {
        origin,
        'access-control-request-method': 'POST',
        'access-control-request-headers': 'x-client-version',
      },
    });
    expect(['*', origin]).toContain(headers.get('access-control-allow-origin'));
    expect(headers.get('access-control-allow-headers')).toBe('x-client-version');
  });
}
