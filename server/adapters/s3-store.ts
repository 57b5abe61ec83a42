import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsV4Signer } from 'aws4fetch';
import type { Config } from '../config';
import type { PhotoStore } from '../photos/store';

export type Bucket = Extract<Config['photos'], { bucketUrl: string }>;

/** Three attempts fit inside the time that a phone waits for an activation. */
const ATTEMPT_TIMEOUT_MS = 5000;
const ATTEMPTS = 3;
const RETRY_DELAY_MS = 100;

class S3Error extends Error {
  constructor(
    method: string,
    readonly status: number,
  ) {
    super(`The photo store answered ${method} with ${status}`);
  }
}

const isPassing = (error: unknown): boolean =>
  !(error instanceof S3Error) || error.status >= 500 || error.status === 429;

export const photoUrlIn = ({ bucketUrl }: Bucket, id: string): string =>
  `${bucketUrl.replace(/\/$/, '')}/${id}.jpg`;

export function createS3Store(bucket: Bucket): PhotoStore {
  const { region, accessKeyId, secretAccessKey } = bucket;
  const signingKeys = new Map<string, ArrayBuffer>();

  /** The reply's body, or null when there is no such photo. */
  async function attempt(method: string, id: string, jpeg?: Buffer): Promise<Buffer | null> {
    const { url, headers } = await new AwsV4Signer({
      region,
      accessKeyId,
      secretAccessKey,
      service: 's3',
      cache: signingKeys,
      method,
      url: photoUrlIn(bucket, id),
      headers: jpeg && {
        'content-type': 'image/jpeg',
        // The store checks this, so bytes damaged on the way are refused.
        'x-amz-content-sha256': createHash('sha256').update(jpeg).digest('hex'),
      },
    }).sign();
    const signal = AbortSignal.timeout(ATTEMPT_TIMEOUT_MS);
    const response = await fetch(url, { method, headers, body: jpeg, signal, redirect: 'manual' });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    // A missing bucket is a 404 too, and must not pass for a photo that has been erased.
    if (response.status === 404 && !jpeg && body.includes('NoSuchKey')) return null;
    throw new S3Error(method, response.status);
  }

  // aws4fetch's own retries cover neither a broken connection nor a timeout.
  async function call(method: string, id: string, jpeg?: Buffer): Promise<Buffer | null> {
    for (let tries = 1; ; tries += 1) {
      try {
        return await attempt(method, id, jpeg);
      } catch (error) {
        if (tries === ATTEMPTS || !isPassing(error)) throw error;
        await sleep(RETRY_DELAY_MS * tries * (1 + Math.random()));
      }
    }
  }

  return {
    put: async (id, jpeg) => void (await call('PUT', id, jpeg)),
    get: (id) => call('GET', id),
    remove: async (id) => void (await call('DELETE', id)),
  };
}
