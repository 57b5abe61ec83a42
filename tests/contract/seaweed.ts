import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { freePorts, startProgram } from './program';

/** SeaweedFS on loopback, with one empty bucket that needs a signature. */
export async function startSeaweed() {
  const directory = await temporaryDirectory();
  const keys = { region: 'us-east-1', accessKeyId: 'photos', secretAccessKey: randomUUID() };
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
  const identities = [{ name: 'server', credentials, actions: ['Admin', 'Read', 'Write'] }];
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities }));

  const listeners = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [
    `${name}.port`,
    `${name}.port.grpc`,
  ]);
  const ports = await freePorts(listeners.length);
  const bucketUrl = `http://127.0.0.1:${ports[0]}/photos`;
  const s3 = new AwsClient({ ...keys, service: 's3', retries: 0 });

  const stopProgram = await startProgram({
    variable: 'WEED_BIN',
    cwd: directory,
    args: [
      'server',
      `-dir=${directory}`,
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=32',
      '-volume.minFreeSpace=0',
      '-s3',
      '-s3.config=s3.json',
      '-s3.port.iceberg=0',
      ...listeners.map((name, index) => `-${name}=${ports[index]}`),
    ],
    async isReady() {
      await s3.fetch(bucketUrl, { method: 'PUT' });
      const write = () => s3.fetch(`${bucketUrl}/ready`, { method: 'PUT', body: randomUUID() });
      // The first write can slip through, and the master then holds the next for its 15 s warm-up.
      return (await write()).ok && (await write()).ok;
    },
  });
  return {
    photos: { bucketUrl, ...keys },
    async stop() {
      await stopProgram();
      await removeDirectory(directory);
    },
  };
}
