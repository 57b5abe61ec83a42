import { randomBytes, randomUUID } from 'node:crypto';
import { createS3Store, photoUrlIn, type Bucket } from '../../server/adapters/s3-store';
import { Fault, faultWith } from './fault';

const STRANGER_TIMEOUT_MS = 5000;

function needing(right: string): (error: unknown) => never {
  return faultWith(({ status }) => {
    if (status === undefined || status >= 500) {
      return 'Check S3_BUCKET_URL, that the store is up, and that this host may connect to it.';
    }
    if (status === 404) return 'Create the bucket, or correct its name in S3_BUCKET_URL.';
    if (status === 401 || status === 403) {
      return `Check S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY and this host’s clock, and grant the key ${right}.`;
    }
    return 'Make S3_REGION and S3_BUCKET_URL name the region that the bucket is in.';
  });
}

/** Stores a few bytes as a photo would be, and removes them again. */
export async function checkBucket(bucket: Bucket): Promise<string> {
  const store = createS3Store(bucket);
  const [id, bytes] = [randomUUID(), randomBytes(32)];
  await store.put(id, bytes).catch(needing('s3:PutObject'));
  try {
    if (!(await store.get(id).catch(needing('s3:GetObject')))?.equals(bytes)) {
      throw new Fault(
        'What was stored did not come back.',
        'Point S3_BUCKET_URL at the bucket itself, with no cache in front of it.',
      );
    }
    const signal = AbortSignal.timeout(STRANGER_TIMEOUT_MS);
    const unsigned = await fetch(photoUrlIn(bucket, id), { signal, redirect: 'manual' }).catch(
      needing('s3:GetObject'),
    );
    if (bytes.equals(Buffer.from(await unsigned.arrayBuffer()))) {
      throw new Fault(
        'Anyone can read the photos in it.',
        'Block all public access to the bucket.',
      );
    }
  } finally {
    await store.remove(id).catch(needing('s3:DeleteObject'));
  }
  // Without this right, S3 answers 403 for a photo that has been erased.
  await store.get(id).catch(needing('s3:ListBucket'));
  return 'It is private, and stores, returns and removes a file.';
}
