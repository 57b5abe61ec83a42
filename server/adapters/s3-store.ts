import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsV4Signer } from 'aws4fetch';
import type { Config } from '../config';
import { photoIdIn, type PhotoStore, type StoredPhoto } from '../photos/store';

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

const urlIn = ({ bucketUrl }: Bucket, name: string): string =>
  `${bucketUrl.replace(/\/$/, '')}/${name}`;

export const photoUrlIn = (bucket: Bucket, id: string): string => urlIn(bucket, `${id}.jpg`);

const textsOf = (xml: string, tag: string): string[] =>
  Array.from(xml.matchAll(new RegExp(`<${tag}>(.*?)</${tag}>`, 'gs')), ([, text = '']) => text);

function photosIn(listing: string): StoredPhoto[] {
  return textsOf(listing, 'Contents').flatMap((object) => {
    const id = photoIdIn(textsOf(object, 'Key').join());
    return id ? { id, storedAt: new Date(textsOf(object, 'LastModified').join()) } : [];
  });
}

export function createS3Store(bucket: Bucket): PhotoStore {
  const { region, accessKeyId, secretAccessKey } = bucket;
  const signingKeys = new Map<string, ArrayBuffer>();

  /** The reply's body, or null when there is no such object. */
  async function attempt(method: string, name: string, bytes?: Buffer): Promise<Buffer | null> {
    const { url, headers } = await new AwsV4Signer({
      region,
      accessKeyId,
      secretAccessKey,
      service: 's3',
      cache: signingKeys,
      method,
      url: urlIn(bucket, name),
      headers: bytes && {
        'content-type': photoIdIn(name) ? 'image/jpeg' : 'text/plain',
        // The store checks this, so bytes damaged on the way are refused.
        'x-amz-content-sha256': hash('sha256', bytes),
      },
    }).sign();
    const signal = AbortSignal.timeout(ATTEMPT_TIMEOUT_MS);
    const response = await fetch(url, { method, headers, body: bytes, signal, redirect: 'manual' });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    // A missing bucket is a 404 too, and must not pass for a photo that has been erased.
    if (response.status === 404 && !bytes && body.includes('NoSuchKey')) return null;
    throw new S3Error(method, response.status);
  }

  // aws4fetch's own retries cover neither a broken connection nor a timeout.
  async function call(method: string, name: string, bytes?: Buffer): Promise<Buffer | null> {
    for (let tries = 1; ; tries += 1) {
      try {
        return await attempt(method, name, bytes);
      } catch (error) {
        if (tries === ATTEMPTS || !isPassing(error)) throw error;
        await sleep(RETRY_DELAY_MS * tries * (1 + Math.random()));
      }
    }
  }

  return {
    put: async (id, jpeg) => void (await call('PUT', `${id}.jpg`, jpeg)),
    get: (id) => call('GET', `${id}.jpg`),
    remove: async (id) => void (await call('DELETE', `${id}.jpg`)),
    async *list() {
      for (let query = '?list-type=2'; ;) {
        const listing = String(await call('GET', query));
        if (!listing.includes('<ListBucketResult')) {
          throw new Error(
            'The photo store gave no listing. Its address must name a bucket, and no folder',
          );
        }
        yield photosIn(listing);
        const [next] = textsOf(listing, 'NextContinuationToken');
        if (!next) return;
        query = `?list-type=2&continuation-token=${encodeURIComponent(next)}`;
      }
    },
    // One attempt each, since a start and a stop wait for them, and the next beat comes soon.
    writeHeartbeat: async (text) => void (await attempt('PUT', 'heartbeat', Buffer.from(text))),
    readHeartbeat: async () => (await attempt('GET', 'heartbeat'))?.toString() ?? null,
  };
}
