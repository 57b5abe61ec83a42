export interface Tokens {
  /**
   * The rider's ID token. Null when nobody is signed in, or Firebase has refused them for good.
   * Rejects with an `offline` ApiError, within a few seconds, when a refresh gets no answer.
   */
  idToken(forceRefresh: boolean): Promise<string | null>;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface HttpRequest {
  method: Method;
  url: string;
  headers: Record<string, string>;
  body?: string | FormData;
  timeoutMs: number;
  /** How much of the body has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface HttpReply {
  status: number;
  serverTime: string | null;
  etag?: string | null;
  body: Blob;
}

/** Rejects when no reply came in time, which leaves the outcome unknown. */
export type Transport = (request: HttpRequest) => Promise<HttpReply>;

export interface ClockSampler {
  /** Called as a request leaves. The result is called with the server's time from its reply. */
  startSample(): (serverTimeMs: number) => void;
}
