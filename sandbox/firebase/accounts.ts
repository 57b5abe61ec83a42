import { join } from 'node:path';
import { openLedger } from '../ledger';
import { claimsOf, unsignedToken, type Claims } from './tokens';

const ID_TOKEN_LIFETIME_S = 3600;
const CUSTOM_TOKEN_AUDIENCE =
  'https://identitytoolkit.googleapis.com/google.identity.identitytoolkit.v1.IdentityToolkit';

/** Its message is the code that Firebase answers with. */
export class FirebaseRefusal extends Error {}

interface Account {
  localId: string;
  createdAtMs: number;
  /** Sign-ins from before this second have been revoked. */
  validSinceS: number;
  deleted?: true;
}

/** One sign-in, which is all that its refresh token holds. */
interface SignIn {
  localId: string;
  createdAtMs: number;
  authTimeS: number;
  developerClaims: Claims;
}

/** Each call by its name in the REST API, from request body to reply. */
export type Calls = Record<string, (body: Claims) => object | Promise<object>>;

const nowS = (): number => Math.floor(Date.now() / 1000);

const toUserInfo = ({ localId, createdAtMs, validSinceS }: Account): object => ({
  localId,
  customAuth: true,
  createdAt: String(createdAtMs),
  validSince: String(validSinceS),
});

export async function openAccounts(
  projectId: string,
  directory: string,
): Promise<Record<'client' | 'admin' | 'secureToken', Calls>> {
  const ledger = await openLedger<Account>(join(directory, 'accounts.jsonl'));
  const accounts = new Map(ledger.entries.map((account) => [account.localId, account]));

  function find(localId: unknown): Account | undefined {
    const account = accounts.get(String(localId));
    return account?.deleted ? undefined : account;
  }
  function existing(localId: unknown): Account {
    const account = find(localId);
    if (!account) throw new FirebaseRefusal('USER_NOT_FOUND');
    return account;
  }
  function signedIn(localId: unknown, authTimeS: unknown): Account {
    const account = existing(localId);
    if (Number(authTimeS) < account.validSinceS) throw new FirebaseRefusal('TOKEN_EXPIRED');
    return account;
  }
  async function save(account: Account): Promise<Account> {
    accounts.set(account.localId, account);
    await ledger.append(account);
    return account;
  }
  const idToken = ({ localId, authTimeS, developerClaims }: SignIn): string =>
    unsignedToken({
      ...developerClaims,
      iss: `https://securetoken.google.com/${projectId}`,
      aud: projectId,
      sub: localId,
      user_id: localId,
      auth_time: authTimeS,
      iat: nowS(),
      exp: nowS() + ID_TOKEN_LIFETIME_S,
      firebase: { identities: {}, sign_in_provider: 'custom' },
    });

  const client: Calls = {
    async 'accounts:signInWithCustomToken'({ token }) {
      const { aud, exp, uid, claims } = claimsOf(token);
      if (aud !== CUSTOM_TOKEN_AUDIENCE || typeof uid !== 'string' || !(Number(exp) > nowS())) {
        throw new FirebaseRefusal('INVALID_CUSTOM_TOKEN');
      }
      // As in Firebase, a custom token makes its user, even one who has been deleted.
      const known = find(uid);
      const { createdAtMs } =
        known ?? (await save({ localId: uid, createdAtMs: Date.now(), validSinceS: nowS() }));
      const developerClaims = { ...(claims as Claims) };
      const signIn = { localId: uid, createdAtMs, authTimeS: nowS(), developerClaims };
      return {
        idToken: idToken(signIn),
        refreshToken: unsignedToken(signIn),
        expiresIn: String(ID_TOKEN_LIFETIME_S),
        isNewUser: !known,
      };
    },
    'accounts:lookup'(body) {
      const { aud, exp, sub, auth_time } = claimsOf(body.idToken);
      if (aud !== projectId || !(Number(exp) > nowS())) {
        throw new FirebaseRefusal('INVALID_ID_TOKEN');
      }
      return { users: [toUserInfo(signedIn(sub, auth_time))] };
    },
  };

  const secureToken: Calls = {
    token({ grant_type, refresh_token }) {
      if (grant_type !== 'refresh_token') throw new FirebaseRefusal('INVALID_GRANT_TYPE');
      const signIn = claimsOf(refresh_token) as unknown as SignIn;
      if (!signIn.localId) throw new FirebaseRefusal('INVALID_REFRESH_TOKEN');
      const account = signedIn(signIn.localId, signIn.authTimeS);
      if (account.createdAtMs !== signIn.createdAtMs) throw new FirebaseRefusal('TOKEN_EXPIRED');
      const fresh = idToken(signIn);
      return {
        access_token: fresh,
        id_token: fresh,
        refresh_token,
        expires_in: String(ID_TOKEN_LIFETIME_S),
        token_type: 'Bearer',
        user_id: signIn.localId,
      };
    },
  };

  const admin: Calls = {
    'accounts:lookup'({ localId }) {
      const users = [localId].flat().flatMap((id) => find(id) ?? []);
      return users.length > 0 ? { users: users.map(toUserInfo) } : {};
    },
    async 'accounts:update'({ localId, validSince }) {
      const account = existing(localId);
      await save({ ...account, validSinceS: Number(validSince ?? account.validSinceS) });
      return { localId };
    },
    async 'accounts:delete'({ localId }) {
      await save({ ...existing(localId), deleted: true });
      return {};
    },
  };

  return { client, admin, secureToken };
}
