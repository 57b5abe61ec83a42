import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

export interface Keyring {
  /** A keyed hash. `purpose` keeps one use's digests from being valid for another. */
  digest(purpose: string, value: string): string;
  /** Under every secret, the current one first: for finding what was stored before a rotation. */
  digests(purpose: string, value: string): string[];
  /** Whether it is one of `digests`. */
  matches(purpose: string, value: string, digest: string): boolean;
  /** Encrypts with the current key. `owner` binds the result to its row and column. */
  seal(owner: string, plain: string): string;
  open(owner: string, sealed: string): string;
  /** How everything sealed with the current key begins. */
  currentPrefix: string;
  /** Of every key that can open. */
  keyIds: string[];
}

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const keyId = (key: Buffer): string => hash('sha256', key).slice(0, 8);

const digestWith = (secret: string, purpose: string, value: string): string =>
  createHmac('sha256', secret).update(`${purpose}\n${value}`).digest('base64url');

/** A sealed value is `<key id>.<base64url of nonce, tag and ciphertext>`. */
export function createKeyring(
  secret: string,
  dataKeys: Buffer[],
  otherSecrets: string[] = [],
): Keyring {
  const [current] = dataKeys;
  if (!current) throw new Error('A data key is needed');
  const keysById = new Map(dataKeys.map((key) => [keyId(key), key]));
  const currentPrefix = `${keyId(current)}.`;
  const digests = (purpose: string, value: string): string[] =>
    [secret, ...otherSecrets].map((key) => digestWith(key, purpose, value));

  return {
    currentPrefix,
    keyIds: [...keysById.keys()],
    digest: (purpose, value) => digestWith(secret, purpose, value),
    digests,
    matches(purpose, value, claimed) {
      const given = Buffer.from(claimed);
      return digests(purpose, value).some(
        (digest) => digest.length === given.length && timingSafeEqual(Buffer.from(digest), given),
      );
    },
    seal(owner, plain) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, current, nonce).setAAD(Buffer.from(owner));
      const text = Buffer.concat([cipher.update(plain, 'utf8'), cipher.final()]);
      return (
        currentPrefix + Buffer.concat([nonce, cipher.getAuthTag(), text]).toString('base64url')
      );
    },
    open(owner, sealed) {
      const [id = '', body = ''] = sealed.split('.');
      const key = keysById.get(id);
      if (!key) throw new Error(`Data key ${id} is no longer configured`);
      const bytes = Buffer.from(body, 'base64url');
      const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      });
      decipher.setAAD(Buffer.from(owner));
      decipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
      const text = bytes.subarray(NONCE_BYTES + TAG_BYTES);
      return Buffer.concat([decipher.update(text), decipher.final()]).toString('utf8');
    },
  };
}
