import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback } from '../../tests/contract/program';
import { createS3Store } from './s3-store';

/** A bucket that gives these answers in turn. */
async function storeAnswering(...answers) {
  const requests = [];
  const server = createServer((request, response) => {
    const answer = answers[requests.push(request) - 1];
    if (answer === 'drop') request.socket.destroy();
    else if (answer !== 'hang') response.writeHead(answer.status ?? answer).end(answer.body);
  });
  const bucketUrl = `http://127.0.0.1:${await listenOnLoopback(server)}/photos/`;
  onTestFinished(() => server.close().closeAllConnections());
  const keys = { region: 'eu-west-1', accessKeyId: 'id', secretAccessKey: 'secret' };
  return { requests, store: createS3Store({ bucketUrl, ...keys }) };
}

test('a write outlasts a dropped connection and a busy store', async () => {
  const { store, requests } = await storeAnswering('drop', 503, 200);
  await store.put('a', Buffer.from('photo'));
  expect(requests.map(({ url }) => url)).toEqual(Array(3).fill('/photos/a.jpg'));
});

test('a request that hangs is abandoned and made again', async () => {
  const { store } = await storeAnswering('hang', { status: 200, body: 'photo' });
  expect(String(await store.get('a'))).toBe('photo');
});

test('gives up after three attempts', async () => {
  const { store, requests } = await storeAnswering(500, 500, 500, 200);
  await expect(store.put('a', Buffer.from('photo'))).rejects.toThrow('500');
  expect(requests).toHaveLength(3);
});

test('a missing bucket does not pass for an erased photo, and is not retried', async () => {
  const { store, requests } = await storeAnswering({ status: 404, body: 'NoSuchBucket' });
  await expect(store.remove('a')).rejects.toThrow('404');
  expect(requests).toHaveLength(1);
});

test('a listing is followed to its last page, and an address that gives none is an error', async () => {
  const ids = [crypto.randomUUID(), crypto.randomUUID()];
  const page = (key, more = '') => ({
    status: 200,
    body: `<ListBucketResult>${more}<Contents><Key>${key}</Key></Contents></ListBucketResult>`,
  });
  const next = '<NextContinuationToken>a+b/=</NextContinuationToken>';
  const { store, requests } = await storeAnswering(
    page(`${ids[0]}.jpg`, next),
    page('heartbeat', next),
    page(`${ids[1]}.jpg`),
    { status: 404, body: 'NoSuchKey' },
  );
  async function listed() {
    const all = [];
    for await (const photos of store.list()) all.push(...photos.map(({ id }) => id));
    return all;
  }
  expect(await listed()).toEqual(ids);
  expect(requests[1].url).toBe('/photos/?list-type=2&continuation-token=a%2Bb%2F%3D');
  await expect(listed()).rejects.toThrow('no listing');
});
