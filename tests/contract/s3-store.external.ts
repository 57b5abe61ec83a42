import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { checkBucket } from '../../cli/check/bucket';
import { createS3Store } from '../../server/adapters/s3-store';
import { photoStoreContract } from './photo-store';
import { startSeaweed } from './seaweed';

const { photos, stop } = await startSeaweed();
afterAll(stop);

photoStoreContract(() => createS3Store(photos));

test('a wrong key is an error, not a missing photo', async () => {
  const store = createS3Store({ ...photos, secretAccessKey: 'wrong' });
  await expect(store.get(randomUUID())).rejects.toThrow('403');
});

test('the check command passes this bucket, and names a wrong key', async () => {
  expect(await checkBucket(photos)).toContain('private');
  await expect(checkBucket({ ...photos, secretAccessKey: 'wrong' })).rejects.toMatchObject({
    mend: expect.stringContaining('S3_SECRET_ACCESS_KEY'),
  });
});
