import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { AwsClient } from 'aws4fetch';
import { expect, onTestFinished, test } from 'vitest';
import type { Bucket } from '../../server/adapters/s3-store';
import type { Config } from '../../server/config';
import { postgresProgram, startOwnPostgres } from '../production/own-postgres';
import { runRestoreCommand } from '../production/restore-rig';
import { succeeded } from '../support/client';
import { createPostgresDatabase } from '../support/database';
import { startCluster } from '../support/processes';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { activate, approvedVehicle, end } from '../support/trips';
import { startSeaweed } from './seaweed';

const HOUR_S = 3600;
const run = (program: string, ...args: string[]) =>
  promisify(execFile)(postgresProgram(program), args);

/** A database server and a bucket that know nothing of any other. */
async function startSite() {
  const [postgres, seaweed] = await Promise.all([startOwnPostgres(), startSeaweed()]);
  onTestFinished(async () => void (await Promise.all([postgres.close(), seaweed.stop()])));
  return { postgresUrl: postgres.url, photos: seaweed.photos };
}

async function copyBucket(from: Bucket, to: Bucket): Promise<void> {
  const [source, target] = [from, to].map((keys) => new AwsClient({ ...keys, service: 's3' }));
  const listing = await (await source.fetch(`${from.bucketUrl}?list-type=2`)).text();
  for (const [, key] of listing.matchAll(/<Key>(.+?)<\/Key>/g)) {
    const body = await (await source.fetch(`${from.bucketUrl}/${key}`)).arrayBuffer();
    expect((await target.fetch(`${to.bucketUrl}/${key}`, { method: 'PUT', body })).ok).toBe(true);
  }
}

test('database and bucket, restored elsewhere, lose no photo and charge no trip wrongly', async () => {
  const [lost, spare] = await Promise.all([startSite(), startSite()]);
  const directory = await temporaryDirectory();
  onTestFinished(() => removeDirectory(directory));
  let config!: Config;
  const cluster = await startCluster({
    postgresUrl: lost.postgresUrl,
    configure: (standard) => (config = { ...standard, photos: lost.photos }),
  });
  onTestFinished(() => cluster.close());

  async function startTrip() {
    const rider = await cluster.rider();
    const vehicle = await approvedVehicle(cluster, rider);
    const { id, photoFrontUrl, photoRearUrl } = await succeeded(activate(rider, vehicle));
    await succeeded(rider.post(`/sessions/${id}/seen`, {}));
    const urls = ['/profile', photoFrontUrl, photoRearUrl, vehicle.registrationPhotoUrl];
    const records = () => Promise.all(urls.map((url) => succeeded(rider.get(url))));
    return { id, records, before: await records(), off: () => succeeded(end(rider, id)) };
  }
  const trips = [await startTrip(), await startTrip(), await startTrip()];
  const [overBefore, overAfter, stillRunning] = trips;
  await overBefore.off();
  await cluster.advance(60);

  const dump = join(directory, 'cover.dump');
  const dumpedAt = new Date();
  await run('pg_dump', '--format=custom', `--file=${dump}`, cluster.databaseUrl);
  await copyBucket(lost.photos, spare.photos);
  await overAfter.off();
  await cluster.advance(60);
  await cluster.servers[0].kill();

  const { url } = await createPostgresDatabase(spare.postgresUrl);
  await run('pg_restore', '--no-owner', '--single-transaction', `--dbname=${url}`, dump);
  Object.assign(config, { database: { url }, photos: spare.photos });
  // The bucket's heartbeat is as old as the dump, so only the operator knows that time was lost.
  const { data } = await runRestoreCommand(config, { lostSince: dumpedAt.toISOString() }, 120_000);
  expect(data.restore).toMatchObject({
    trips: { unconfirmed: [overAfter.id, stillRunning.id] },
    photosWithoutRow: [],
  });
  await cluster.startServer();

  for (const { records, before } of trips) expect(await records()).toEqual(before);
  await stillRunning.off();
  await cluster.advance(73 * HOUR_S);
  await cluster.advance(HOUR_S);

  const books = (await cluster.payments()).map((it) => `${it.kind} ${it.sessionId} ${it.amount}`);
  expect(books).toEqual(trips.map(({ id }) => `charge ${id} 5.00`));
  // The dump never saw this trip's off, so it costs what Airwallex took, and is not billed on.
  const forgotten = await succeeded(cluster.insurer.get(`/insurer/sessions/${overAfter.id}`));
  expect(forgotten).toMatchObject({
    state: 'ended',
    amount: '5.00',
    cost: '5.00',
    netPaid: '5.00',
  });
  const cases = await succeeded(cluster.insurer.get('/insurer/cases?status=open'));
  expect(cases.items).toMatchObject([{ kind: 'unconfirmed_cover', sessionId: overAfter.id }]);
}, 240_000);
