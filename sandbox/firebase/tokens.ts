export type Claims = Record<string, unknown>;

const encode = (value: object): string => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Like the emulator's, these carry no signature, so only an SDK in emulator mode accepts them. */
export function unsignedToken(claims: object): string {
  return `${encode({ alg: 'none', typ: 'JWT' })}.${encode(claims)}.`;
}

/** Empty for anything that is not a token. */
export function claimsOf(token: unknown): Claims {
  try {
    const [, payload = ''] = String(token).split('.');
    return { ...(JSON.parse(Buffer.from(payload, 'base64url').toString()) as Claims) };
  } catch {
    return {};
  }
}
