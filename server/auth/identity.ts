export interface TokenClaims {
  authId: string;
  /** The rider's `tokenGeneration` when they signed in. Refreshing a token keeps it. */
  tokenGeneration: number;
  /** By the server's clock, which Firebase's own `auth_time` is not. Older tokens have none. */
  signedInAtMs?: number;
}

export interface VerifiedToken extends TokenClaims {
  /** In real time, whatever the server's clock says. */
  expiresAtMs: number;
}

/** The sign-in service. It knows riders by a random id alone. Each call throws in an outage. */
export interface Identity {
  mintCustomToken(claims: TokenClaims): Promise<string>;
  /** Null for a token that is not valid. `checkRevoked` costs a call to Firebase. */
  verifyIdToken(token: string, checkRevoked?: boolean): Promise<VerifiedToken | null>;
  /** Stops the user's tokens from being refreshed. An unknown user is not an error. */
  revoke(authId: string): Promise<void>;
  /** Safe to repeat. */
  deleteUser(authId: string): Promise<void>;
  /** Tries the credentials and changes nothing. It throws what Firebase answers. */
  probe(): Promise<void>;
  close(): Promise<void>;
}
