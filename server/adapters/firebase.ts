import { randomUUID } from 'node:crypto';
import { cert, deleteApp, initializeApp, type Credential } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { SECOND_MS } from '../../src/lib/domain/time';
import type { Identity } from '../auth/identity';
import type { Config } from '../config';

const REFUSED_TOKEN_CODES = [
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

const codeOf = (error: unknown): string => String((error as { code?: string }).code);

function isAboutTheToken(error: unknown): boolean {
  // The SDK lets these escape from a token whose payload is not a JSON object.
  if (error instanceof SyntaxError || error instanceof TypeError) return true;
  // Failing to fetch Google's keys has the same code as a bad token. Only the wording differs.
  if (codeOf(error) === 'auth/argument-error') return /ID token/.test((error as Error).message);
  return REFUSED_TOKEN_CODES.includes(codeOf(error));
}

function ignoreUnknownUser(error: unknown): void {
  if (codeOf(error) !== 'auth/user-not-found') throw error;
}

/**
 * The SDK takes its emulator from the environment. `getAuth` keeps the host that it finds there,
 * so servers in one process can each have their own, but the mode is process-wide.
 */
function prepareAccess({ projectId, access }: Config['firebase']): Credential {
  if (!('emulatorHost' in access)) {
    if (process.env.FIREBASE_AUTH_EMULATOR_HOST) {
      throw new Error('FIREBASE_AUTH_EMULATOR_HOST is set, which would accept unsigned tokens.');
    }
    return cert({ projectId, ...access });
  }
  if (!projectId.startsWith('demo-')) throw new Error('An emulator needs a "demo-" project id.');
  process.env.FIREBASE_AUTH_EMULATOR_HOST = access.emulatorHost;
  process.env.METADATA_SERVER_DETECTION = 'none';
  return { getAccessToken: () => Promise.resolve({ access_token: 'owner', expires_in: 3600 }) };
}

export function createFirebaseIdentity(config: Config['firebase']): Identity {
  const credential = prepareAccess(config);
  const app = initializeApp({ projectId: config.projectId, credential }, randomUUID());
  const auth = getAuth(app);

  return {
    mintCustomToken: ({ authId, ...claims }) => auth.createCustomToken(authId, claims),
    async verifyIdToken(token, checkRevoked) {
      try {
        const claims = await auth.verifyIdToken(token, checkRevoked);
        const tokenGeneration: unknown = claims.tokenGeneration;
        if (typeof tokenGeneration !== 'number') return null;
        const signedInAtMs = claims.signedInAtMs as number | undefined;
        return {
          authId: claims.uid,
          tokenGeneration,
          signedInAtMs,
          expiresAtMs: claims.exp * SECOND_MS,
        };
      } catch (error) {
        if (isAboutTheToken(error)) return null;
        throw error;
      }
    },
    revoke: (authId) => auth.revokeRefreshTokens(authId).catch(ignoreUnknownUser),
    deleteUser: (authId) => auth.deleteUser(authId).catch(ignoreUnknownUser),
    async probe() {
      const nobody = randomUUID();
      await auth.createCustomToken(nobody);
      await auth.getUser(nobody).catch(ignoreUnknownUser);
    },
    close: () => deleteApp(app),
  };
}
